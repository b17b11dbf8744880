import {usePalette, type Tone} from './palette';

export type Ink = Tone | 'default' | 'muted';

/** The colour of text or an icon. */
export function useInk(ink: Ink): string {
  const palette = usePalette();
  if (ink === 'default') return palette.text;
  return ink === 'muted' ? palette.muted : palette.tones[ink].ink;
}
