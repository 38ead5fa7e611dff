import * as z from 'zod/mini';
import { articleSchema, mediaSchema, productSchema, supportSchema } from './schemas';
import type { Article, MediaItem, Product, SupportConfig } from './schemas';

export type Feeds = { products: Product[]; media: MediaItem[]; articles: Article[]; support: SupportConfig };
export type FeedName = keyof Feeds;

export const FEED_NAMES: FeedName[] = ['products', 'media', 'articles', 'support'];

/** A list in which bad or repeated records are skipped. One with nothing but bad records is itself bad. */
function soundRecords<T extends { id: string }>(record: z.ZodMiniType<T>, atLeast: number): z.ZodMiniType<T[]> {
  return z.pipe(
    z.array(z.unknown()),
    z.transform((list, context) => {
      const sound = list.flatMap((entry) => record.safeParse(entry).data ?? []);
      if (sound.length < Math.max(atLeast, Math.sign(list.length))) {
        context.issues.push({ code: 'custom', message: 'No usable records', input: list });
      }
      return [...new Map(sound.map((entry) => [entry.id, entry])).values()];
    }),
  );
}

/** What a reply must pass before it may replace the cached one. */
export const FEED_SCHEMAS: { [Name in FeedName]: z.ZodMiniType<Feeds[Name]> } = {
  products: soundRecords(productSchema, 1),
  media: soundRecords(mediaSchema, 0),
  articles: soundRecords(articleSchema, 0),
  support: supportSchema,
};
