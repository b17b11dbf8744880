import {useLayoutEffect, useRef} from 'react';
import type {GlyphName} from '../Components/display/Glyph';
import {HeaderAction} from '../Components/controls/HeaderAction';
import {useAppNavigation} from './useAppNavigation';

interface Action {
  icon: GlyphName;
  label: string;
  onPress: () => void;
}

/** Puts one action, such as "add", at the end of this screen's header. */
export function useHeaderAction(
  {icon, label, onPress}: Action,
  shown = true,
): void {
  const navigation = useAppNavigation();
  const press = useRef(onPress);

  useLayoutEffect(() => {
    press.current = onPress;
  });
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: shown
        ? () => (
            <HeaderAction
              icon={icon}
              label={label}
              onPress={() => press.current()}
            />
          )
        : undefined,
    });
  }, [navigation, icon, label, shown]);
}
