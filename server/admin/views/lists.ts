import type { Context } from 'hono';
import { html } from 'hono/html';
import { showNumber } from '../../../domain/numbers';
import type { Markup } from './page';

const PAGE_SIZE = 50;

type RowParts = { href: string; title: string; detail: string; sample: boolean; lead?: Markup; tail?: Markup };

export function listRow({ href, title, detail, sample, lead, tail }: RowParts): Markup {
  return html`<li class="row">
    <a href="${href}">
      ${lead}
      <span
        ><strong>${title}</strong> <small>${detail} ${sample && html`<span class="pill">Sample</span>`}</small></span
      >
    </a>
    ${tail}
  </li>`;
}

export function rowList(rows: Markup[], whenEmpty: string): Markup {
  if (rows.length === 0) return html`<p class="card empty">${whenEmpty}</p>`;
  return html`<ul class="card rows">
    ${rows}
  </ul>`;
}

/** One page of a long list, with links to the pages either side. */
export function pagedList<Item>(c: Context, items: Item[], rowOf: (item: Item) => Markup, whenEmpty: string): Markup {
  const last = Math.max(Math.ceil(items.length / PAGE_SIZE), 1);
  const page = Math.min(Math.max(Math.trunc(Number(c.req.query('page'))) || 1, 1), last);
  const link = (to: number, label: string): Markup =>
    html`<a class="button" href="?${new URLSearchParams({ ...c.req.query(), page: `${to}` })}">${label}</a>`;
  const pager = html`<nav class="pager" aria-label="Pages">
    <span>Page ${showNumber(page)} of ${showNumber(last)}</span>
    ${page > 1 && link(page - 1, 'Previous')} ${page < last && link(page + 1, 'Next')}
  </nav>`;
  return html`${rowList(items.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map(rowOf), whenEmpty)}
  ${last > 1 && pager}`;
}

export function addButton(href: string, label: string): Markup {
  return html`<a class="button primary" href="${href}">${label}</a>`;
}

/** A one-button form in a row. `name` says which row, for a screen reader. */
export function rowButton(action: string, label: string, name: string, disabled = false): Markup {
  return html`<form method="post" action="${action}">
    <button class="button quiet" aria-label="${name}" ${disabled && 'disabled'}>${label}</button>
  </form>`;
}

/** The list's own search and page, to come back to after a row's button. */
export function listQuery(c: Context): string {
  return new URL(c.req.url).search;
}
