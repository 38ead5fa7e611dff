CREATE TABLE `articles` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 1 NOT NULL,
	`sample` integer DEFAULT false NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 1 NOT NULL,
	`sample` integer DEFAULT false NOT NULL,
	`supplierOrderEmail` text NOT NULL,
	`supportEmail` text NOT NULL,
	`supportPhone` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `credentials` (
	`id` text PRIMARY KEY NOT NULL,
	`salt` text NOT NULL,
	`passwordHash` text NOT NULL,
	`cookieSecret` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 1 NOT NULL,
	`sample` integer DEFAULT false NOT NULL,
	`book` text NOT NULL,
	`title` text NOT NULL,
	`caption` text NOT NULL,
	`sort` integer NOT NULL,
	`url` text NOT NULL,
	`durationSeconds` integer
);
--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 1 NOT NULL,
	`sample` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`unit` text NOT NULL,
	`coverageSqFtPerUnit` real NOT NULL,
	`listPrice` real NOT NULL,
	`active` integer DEFAULT true NOT NULL
);
