import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {space} from '../theme/tokens';

interface Props {
  children: ReactNode;
  gap?: keyof typeof space;
  wrap?: boolean;
  align?: ViewStyle['alignItems'];
  style?: StyleProp<ViewStyle>;
}

export function Row({
  children,
  gap = 'md',
  wrap,
  align = 'center',
  style,
}: Props): ReactElement {
  return (
    <View
      style={[
        styles.row,
        wrap && styles.wrap,
        {gap: space[gap], alignItems: align},
        style,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
