import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useOnline} from '../../Hooks/useOnline';
import {CrashBoundary} from './CrashBoundary';
import {OfflineBanner} from './OfflineBanner';

interface Props {
  children: ReactNode;
}

/** What every screen has around it, beneath its header. */
export function ScreenFrame({children}: Props): ReactElement {
  const focused = useIsFocused();
  const online = useOnline();
  return (
    <>
      {focused && !online && <OfflineBanner />}
      <CrashBoundary>{children}</CrashBoundary>
    </>
  );
}
