import type { Db } from '../db/open';
import { articles, contacts, media, ONLY_ROW, products } from '../db/tables';
import { SAMPLE_ARTICLES } from './articles';
import { SAMPLE_MEDIA } from './media';
import { SAMPLE_PRODUCTS } from './products';

const SAMPLE_CONTACTS = {
  supplierOrderEmail: 'orders@example.com',
  supportEmail: 'support@example.com',
  supportPhone: '(800) 555-0142',
};

const asSample = <Row>(row: Row): Row & { sample: true } => ({ ...row, sample: true });

/** Fills a new database. The contacts row is never deleted, so the sample never comes back. */
export function addSampleOnce(db: Db): void {
  db.transaction((tx) => {
    if (tx.select().from(contacts).get()) return;
    const updatedAt = new Date().toISOString();
    tx.insert(contacts)
      .values(asSample({ id: ONLY_ROW, ...SAMPLE_CONTACTS }))
      .run();
    tx.insert(products).values(SAMPLE_PRODUCTS.map(asSample)).run();
    tx.insert(media).values(SAMPLE_MEDIA.map(asSample)).run();
    tx.insert(articles)
      .values(SAMPLE_ARTICLES.map((article) => asSample({ ...article, updatedAt })))
      .run();
  });
}
