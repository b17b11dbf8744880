import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {PaperProvider} from 'react-native-paper';
import type {GlyphName} from './display/Glyph';
import {OverlayHost} from './feedback/OverlayHost';
import {usePaperTheme} from './theme/usePaperTheme';

interface Props {
  children: ReactNode;
}

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({name, color, size}) => (
    <MaterialDesignIcons
      aria-hidden
      name={name as GlyphName}
      color={color}
      size={size}
    />
  ),
};

/** Goes inside the safe-area and translation providers. */
export function UiProvider({children}: Props): ReactElement {
  return (
    <PaperProvider theme={usePaperTheme()} settings={paperSettings}>
      <OverlayHost>{children}</OverlayHost>
    </PaperProvider>
  );
}
