import type {ViewStyle} from 'react-native';
import {usePalette} from './palette';
import {radius} from './tokens';

/** The look of a card that stands above the page. */
export function useRaised(): ViewStyle {
  const {surface, shadow} = usePalette();
  return {backgroundColor: surface, boxShadow: shadow, borderRadius: radius.lg};
}
