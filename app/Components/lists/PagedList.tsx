import type {Page} from '@sanh/common/api/paging';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFailureText} from '../../Locales/useFailureText';
import {Callout} from '../feedback/Callout';
import {Loaded, type QueryStatus} from '../feedback/Loaded';
import {Spinner} from '../feedback/Spinner';
import {CardList} from './CardList';

export interface PagedQuery<Item> extends QueryStatus {
  currentData?: {pages: Page<Item>[]};
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface Props<Item> {
  query: PagedQuery<Item>;
  /** `previous` lets a row start a new group with a heading. */
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  /** An EmptyState. */
  empty: ReactElement;
  /** Scrolls with the rows, and stays while they load or fail. */
  header?: ReactNode;
}

export function itemsOf<Item>({
  currentData,
}: Pick<PagedQuery<Item>, 'currentData'>): Item[] {
  return currentData?.pages.flatMap(page => page.items) ?? [];
}

export function loadMore(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching && !query.error) {
    query.fetchNextPage();
  }
}

/** The end of a list whose next page is loading, or has failed to. */
export function MoreFooter({query}: Pick<Props<unknown>, 'query'>): ReactNode {
  const {t} = useTranslation();
  const failureText = useFailureText();
  if (!query.hasNextPage) return null;
  if (query.isFetching) return <Spinner size="small" />;
  return (
    !!query.error && (
      <Callout
        tone="warning"
        message={failureText(query.error)}
        action={{label: t('general.retry'), onPress: query.fetchNextPage}}
      />
    )
  );
}

/** A whole screen's body. For a pinned button, put it in `<Page scroll={false}>`. */
export function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  empty,
  header,
}: Props<Item>): ReactElement {
  const {currentData} = query;
  const items = useMemo(() => itemsOf({currentData}), [currentData]);

  return (
    <CardList
      items={items}
      keyOf={item => item.id}
      renderItem={renderItem}
      header={header}
      empty={<Loaded query={query}>{() => empty}</Loaded>}
      footer={query.hasNextPage ? <MoreFooter query={query} /> : undefined}
      onRefresh={query.refetch}
      onEndReached={() => loadMore(query)}
    />
  );
}
