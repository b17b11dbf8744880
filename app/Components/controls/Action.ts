import type {GlyphName} from '../display/Glyph';

/** The button that a section, banner, toast or empty state offers. */
export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
}
