CREATE INDEX `articles_newest_first` ON `articles` ("updatedAt" desc,`id`);--> statement-breakpoint
CREATE INDEX `media_in_order` ON `media` (`book`,`sort`);--> statement-breakpoint
CREATE INDEX `products_by_name` ON `products` ("name" collate nocase,`id`);