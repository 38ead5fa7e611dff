import { useState, type ReactElement, type ReactNode } from 'react';
import { SearchBox } from './SearchBox';
import { Txt } from './Txt';

type Props<Item> = {
  items: Item[];
  searchLabel: string;
  search: (items: Item[], query: string) => Item[];
  /** How many are drawn at once. A longer list gets a search box. */
  most: number;
  /** Items that are drawn whatever the search, such as those already picked. */
  isKept?: (item: Item) => boolean;
  draw: (item: Item) => ReactNode;
};

/** A list inside a page or a sheet that stays short, and so quick, however many items there are. */
export function Shortlist<Item>({ items, searchLabel, search, most, isKept, draw }: Props<Item>): ReactElement {
  const [query, setQuery] = useState('');
  const isLong = items.length > most;
  const matches = isLong ? search(items, query) : items;
  const shown = new Set(matches.slice(0, most));
  return (
    <>
      {isLong && <SearchBox label={searchLabel} value={query} onChange={setQuery} />}
      {items.filter((item) => shown.has(item) || isKept?.(item)).map(draw)}
      {isLong && (matches.length === 0 || matches.length > most) && (
        <Txt look="detail" ink="muted" className="text-center">
          {matches.length === 0
            ? 'Nothing matches that search.'
            : `Showing ${most} of ${matches.length}. Search to find the rest.`}
        </Txt>
      )}
    </>
  );
}
