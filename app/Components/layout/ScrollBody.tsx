import {
  createContext,
  useCallback,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {space} from '../theme/tokens';

interface Props {
  children: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  style?: StyleProp<ViewStyle>;
}

/** Scrolls the enclosing body to one of its views. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

export function ScrollBody({
  children,
  refreshControl,
  style,
}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({y: Math.max(top - space.lg, 0)}),
    );
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}>
      <View ref={content} collapsable={false} style={[styles.content, style]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {flexGrow: 1, gap: space.lg},
});
