import {useContext, useEffect, useId, type ReactNode} from 'react';
import {OutletContext, useOverlays} from './overlays';

/** A native modal covers the app, so the topmost one draws the overlays. */
export function OverlayOutlet(): ReactNode {
  const id = useId();
  const {claim} = useOverlays();
  const {outletId, content} = useContext(OutletContext);
  useEffect(() => claim(id), [claim, id]);
  return outletId === id ? content : null;
}
