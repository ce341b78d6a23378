import { type ReactElement, useState } from 'react';

import { TextBox } from '@/components/text-box';
import { search } from '@/lib/search';

/** A shorter list is quicker to scan than to search. */
const SEARCHABLE_FROM = 8;

/** Filters a list, and gives the box to type in once the list is long. */
export function useSearch<Item>(
  label: string,
  items: readonly Item[],
  textOf: (item: Item) => string,
): { found: readonly Item[]; searchBox: ReactElement | null } {
  const [query, setQuery] = useState('');
  if (items.length < SEARCHABLE_FROM) return { found: items, searchBox: null };

  const found = search(items, query, textOf);
  const hint = found.length === 0 ? 'Nothing matches. Try fewer letters.' : undefined;
  return {
    found,
    searchBox: (
      <TextBox
        label={label}
        hint={hint}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
    ),
  };
}
