import {useOverlays, type Overlays} from './overlays';

/** `if (await confirm({title, message, action, danger})) …` */
export function useConfirm(): Overlays['confirm'] {
  return useOverlays().confirm;
}
