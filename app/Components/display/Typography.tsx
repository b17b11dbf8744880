import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {typeScale, type TextVariant} from '../theme/fonts';
import {useInk, type Ink} from '../theme/useInk';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
  centered?: boolean;
}

export function Typography({
  variant = 'body',
  tone = 'default',
  centered,
  style,
  ...text
}: Props): ReactElement {
  const color = useInk(tone);
  return (
    <Text
      {...text}
      style={[typeScale[variant], {color}, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
