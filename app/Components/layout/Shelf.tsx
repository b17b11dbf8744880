import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../theme/tokens';

interface Props {
  children: ReactNode;
}

/** A row that scrolls sideways, reaching past the page's margins to the edge. */
export function Shelf({children}: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.shelf}
      contentContainerStyle={styles.items}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  items: {gap: space.sm, paddingHorizontal: space.lg},
});
