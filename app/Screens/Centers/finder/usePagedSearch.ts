import {useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {search, type SearchResult} from '../../../Search';
import type {Guide} from '../../../Services/Directory/guide';
import type {Filters} from './useFilters';

interface PagedSearch extends SearchResult {
  /** Changes with the text and the filters, but not with a sync or the time. */
  question: string;
  screenful: number;
  loadMore: () => void;
}

const USUAL_ROW_HEIGHT = 100;
const MORE_ROWS = 30;

/** Each keystroke asks for no more rows than the screen can show. */
export function usePagedSearch(
  {index}: Guide,
  {forSearch, openNow}: Filters,
  text: string,
): PagedSearch {
  const screenful = Math.floor(useWindowDimensions().height / USUAL_ROW_HEIGHT);
  const question = JSON.stringify([text, forSearch, openNow]);
  const [scrolled, setScrolled] = useState<{question: string; limit: number}>();
  const limit = scrolled?.question === question ? scrolled.limit : screenful;
  const result = useMemo(
    () => search(index, text, limit, forSearch),
    [index, text, limit, forSearch],
  );

  function loadMore(): void {
    if (result.hits.length === limit) {
      setScrolled({question, limit: limit + Math.min(limit, MORE_ROWS)});
    }
  }
  return {...result, question, screenful, loadMore};
}
