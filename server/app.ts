import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { adminConsole } from './admin/console';
import type { Db } from './db/open';
import type { Folders } from './folders';
import { catalogApi } from './public/catalog';
import { mediaFiles } from './public/media';
import { webApp } from './public/web';

export function createApp(db: Db, folders: Folders): Hono {
  const catalog = catalogApi(db);
  const web = webApp(folders.web);
  return (
    new Hono()
      .route('/catalog', catalog.routes)
      .route('/', mediaFiles(folders))
      .route('/admin', adminConsole(db, folders.photos, catalog.forget))
      .get('/health', (c) => {
        db.get(sql`select 1 from contacts`);
        return c.json({ status: 'ok' }, 200, { 'Cache-Control': 'no-store' });
      })
      // A catch-all route would also match the catalog's calls, and take them off Hono's one-handler fast path.
      .notFound((c) => web.fetch(c.req.raw))
  );
}
