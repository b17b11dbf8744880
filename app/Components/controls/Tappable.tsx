import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** A button with no look of its own, which dims while pressed or disabled. */
export function Tappable({onPress, style, ...pressable}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={() => onPress()}
      style={({pressed}) => [
        pressable.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.45},
});
