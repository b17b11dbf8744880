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

/** A whole screen's body. For a pinned button, put it in `<Page scroll={false}>`. */
export function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  empty,
  header,
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const failureText = useFailureText();
  const {currentData, error, isFetching, hasNextPage} = query;
  const items = useMemo(
    () => currentData?.pages.flatMap(page => page.items) ?? [],
    [currentData],
  );

  function loadMore(): void {
    if (hasNextPage && !isFetching && !error) query.fetchNextPage();
  }

  function footer(): ReactElement | undefined {
    if (query.isFetchingNextPage || (hasNextPage && isFetching)) {
      return <Spinner size="small" />;
    }
    if (!hasNextPage || !error) return undefined;
    return (
      <Callout
        tone="warning"
        message={failureText(error)}
        action={{label: t('general.retry'), onPress: query.fetchNextPage}}
      />
    );
  }

  return (
    <CardList
      items={items}
      keyOf={item => item.id}
      renderItem={renderItem}
      header={header}
      empty={<Loaded query={query}>{() => empty}</Loaded>}
      footer={footer()}
      onRefresh={query.refetch}
      onEndReached={loadMore}
    />
  );
}
