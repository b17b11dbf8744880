import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../theme/tokens';

type Margins = Record<`padding${'Top' | 'Right' | 'Bottom' | 'Left'}`, number>;

/** Keeps content clear of the system bars that no header or tab bar covers. */
export function usePageMargins(headerless = false): Margins {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: space.lg + (headerless ? insets.top : 0),
    paddingRight: space.lg + insets.right,
    paddingBottom: space.lg + (aboveTabs ? 0 : insets.bottom),
    paddingLeft: space.lg + insets.left,
  };
}
