import {useOverlays, type Overlays} from './overlays';

export function useToast(): Overlays['toast'] {
  return useOverlays().toast;
}
