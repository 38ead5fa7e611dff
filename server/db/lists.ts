import { desc, sql } from 'drizzle-orm';
import type { Db } from './open';
import { articles, contacts, media, products } from './tables';
import type { ArticleRow, ContactsRow, MediaRow, ProductRow } from './tables';

export function listProducts(db: Db): ProductRow[] {
  return db
    .select()
    .from(products)
    .orderBy(sql`${products.name} collate nocase`, products.id)
    .all();
}

export function listMedia(db: Db): MediaRow[] {
  return db.select().from(media).orderBy(media.book, media.sort).all();
}

export function listArticles(db: Db): ArticleRow[] {
  return db.select().from(articles).orderBy(desc(articles.updatedAt), articles.id).all();
}

export function currentContacts(db: Db): ContactsRow {
  const row = db.select().from(contacts).get();
  if (!row) throw new Error('The database has no contacts row.');
  return row;
}
