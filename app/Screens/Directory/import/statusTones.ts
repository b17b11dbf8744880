import type {ImportStatus} from '@sanh/common/directory/importEndpoints';
import type {Tone} from '../../../Components/theme/palette';

export const importTones: Record<ImportStatus, Tone> = {
  checking: 'info',
  ready: 'primary',
  refused: 'danger',
  importing: 'info',
  done: 'success',
  failed: 'danger',
};
