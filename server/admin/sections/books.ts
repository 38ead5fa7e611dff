import type { Context, Hono } from 'hono';
import { html } from 'hono/html';
import { showDuration } from '../../../domain/catalog/duration';
import { BOOK_LABELS } from '../../../domain/catalog/schemas';
import { accepted, type Reading } from '../../../domain/reading';
import { LONG_TEXT_LIMIT, readText } from '../../../domain/text';
import { lastPlace, moveInBook } from '../../db/books';
import { listMedia } from '../../db/lists';
import type { Db } from '../../db/open';
import { recordsOf, type Facts, type Records } from '../../db/records';
import { media, type MediaRow } from '../../db/tables';
import type { Editor } from '../editor';
import type { Typed } from '../form';
import { readChoice } from '../readers';
import { namedRecord, recordRoutes } from '../recordRoutes';
import { addButton, listRow, rowButton, rowList } from '../views/lists';
import { consolePage, doneWith, SECTIONS, type Markup, type Page } from '../views/page';
import { sampleBanner } from './sample';

// What photos and videos share: each is a titled, captioned item in one of a few ordered books.

export type BookItem = Facts<MediaRow>;
export type BookField = 'title' | 'book' | 'caption';
type Books = readonly MediaRow['book'][];

export function bookChoices(books: Books): Record<string, string> {
  return Object.fromEntries(books.map((book) => [book, BOOK_LABELS[book]]));
}

/** Photos and videos share a table, and neither's pages may reach the other's records. */
export function bookRecords(db: Db, books: Books): Records<BookItem> {
  const records = recordsOf(db, media);
  return { ...records, find: (id) => [records.find(id)].find((item) => item && books.includes(item.book)) };
}

type BookReadings = { [Name in BookField | 'sort']: Reading<BookItem[Name]> };

export function bookReadings(db: Db, books: Books, typed: Typed<BookField>, stored?: BookItem): BookReadings {
  return {
    title: readText(typed.title, { missing: 'Enter a title' }),
    book: readChoice(typed.book, books),
    caption: readText(typed.caption, { limit: LONG_TEXT_LIMIT }),
    sort: accepted(stored?.book === typed.book ? stored.sort : lastPlace(db)),
  };
}

function itemRows(path: string, items: MediaRow[]): Markup[] {
  return items.map(({ id, title, url, durationSeconds, sample }, index) =>
    listRow({
      href: `${path}/${id}`,
      title,
      detail: durationSeconds === null ? '' : showDuration(durationSeconds),
      sample,
      lead: durationSeconds === null ? html`<img src="${url}" alt="" loading="lazy" />` : undefined,
      tail: html`${rowButton(`${path}/${id}/up`, '▲', `Move ${title} up`, index === 0)}
      ${rowButton(`${path}/${id}/down`, '▼', `Move ${title} down`, index === items.length - 1)}`,
    }),
  );
}

export function bookRoutes(db: Db, books: Books, editor: Editor<BookItem>): Hono {
  const { section, noun } = editor;
  const path = `/admin/${section}`;

  function booksPage(c: Context): Page {
    const items = listMedia(db);
    const lists = books.map((book) => {
      const rows = itemRows(
        path,
        items.filter((item) => item.book === book),
      );
      return html`<h2>${BOOK_LABELS[book]}</h2>
        ${rowList(rows, `No ${noun}s here yet. Add the first one.`)}`;
    });
    const action = addButton(`${path}/new`, `Add ${noun}`);
    return consolePage(c, section, { title: SECTIONS[section], action, body: html`${sampleBanner(db)} ${lists}` });
  }

  function move(c: Context, way: 'up' | 'down'): Response {
    const item = namedRecord(c, editor);
    moveInBook(db, item, way);
    return doneWith(c, `Moved ${item.title} ${way}.`, path);
  }

  return recordRoutes(editor)
    .get('/', booksPage)
    .post('/:id/up', (c) => move(c, 'up'))
    .post('/:id/down', (c) => move(c, 'down'));
}
