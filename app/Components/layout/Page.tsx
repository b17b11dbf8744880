import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../theme/palette';
import {space} from '../theme/tokens';
import {KeyboardSafe} from './KeyboardSafe';
import {ScrollBody} from './ScrollBody';
import {usePageMargins} from './usePageMargins';
import {usePullToRefresh} from './usePullToRefresh';

interface Props {
  children: ReactNode;
  /** Pinned beneath the body and above the keyboard. */
  footer?: ReactNode;
  /** Turns on pull to refresh, which spins until what it returns settles. */
  onRefresh?: () => unknown;
  /** A white ground, for a form without cards. */
  plain?: boolean;
  /** No navigation header is above it, so it avoids the status bar itself. */
  headerless?: boolean;
  /** False gives the whole body, without margins, to a list or a viewer. */
  scroll?: boolean;
}

export function Page({
  children,
  footer,
  onRefresh,
  plain,
  headerless,
  scroll = true,
}: Props): ReactElement {
  const {surface, background, hairline} = usePalette();
  const margins = usePageMargins(headerless);
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <View
      style={[styles.fill, {backgroundColor: plain ? surface : background}]}>
      <KeyboardSafe>
        {scroll ? (
          <ScrollBody
            refreshControl={refreshControl}
            style={[margins, !!footer && styles.aboveFooter]}>
            {children}
          </ScrollBody>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && (
          <View
            style={[
              margins,
              styles.footer,
              {backgroundColor: surface, borderColor: hairline},
            ]}>
            {footer}
          </View>
        )}
      </KeyboardSafe>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  aboveFooter: {paddingBottom: space.lg},
  footer: {gap: space.sm, paddingTop: space.md, borderTopWidth: 1},
});
