import type {GlyphName} from '../display/Glyph';

export type OptionValue = string | number | boolean | null | undefined;

/** One of the things that chips, tabs or a pick list offer. */
export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** A second line in pick lists, searched with the label. */
  detail?: string;
  icon?: GlyphName;
}
