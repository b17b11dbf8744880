import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {useInk, type Ink} from '../theme/useInk';

export type GlyphName = MaterialDesignIconsIconName;

interface Props {
  name: GlyphName;
  size?: number;
  tone?: Ink;
  /** For a glyph on a coloured ground; wins over `tone`. */
  color?: string;
}

/** Decoration: what holds it carries the label. */
export function Glyph({
  name,
  size = 22,
  tone = 'muted',
  color,
}: Props): ReactElement {
  const ink = useInk(tone);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? ink}
    />
  );
}
