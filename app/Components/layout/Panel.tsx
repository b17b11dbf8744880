import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Divider} from 'react-native-paper';
import {space} from '../theme/tokens';
import {useRaised} from '../theme/useRaised';

interface Props {
  children: ReactNode;
  /** Rules a line between the children: for LinkRows and SwitchRows. */
  divided?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Panel({children, divided, style}: Props): ReactElement {
  return (
    <View style={[useRaised(), styles.panel, divided && styles.divided, style]}>
      {divided
        ? Children.toArray(children).flatMap((child, index) =>
            index === 0 ? [child] : [<Divider key={index} />, child],
          )
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: space.md, padding: space.lg},
  divided: {gap: space.xs, paddingVertical: space.xs},
});
