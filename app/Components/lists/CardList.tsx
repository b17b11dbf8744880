import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Page} from '../layout/Page';
import {usePageMargins} from '../layout/usePageMargins';
import {usePullToRefresh} from '../layout/usePullToRefresh';
import {space} from '../theme/tokens';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** `previous` lets a row start a new group with a heading. */
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the rows, and stays when there are none. */
  header?: ReactNode;
  footer?: ReactElement;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
}

/** A whole screen's body: a virtualised list with a page's margins. */
export function CardList<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  header,
  footer,
  onRefresh,
  onEndReached,
}: Props<Item>): ReactElement {
  const margins = usePageMargins();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <Page scroll={false}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({item, index}) => renderItem(item, items[index - 1])}
        ListHeaderComponent={
          header ? <View style={styles.header}>{header}</View> : undefined
        }
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        onEndReachedThreshold={0.5}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, margins]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: space.md},
  header: {gap: space.sm},
});
