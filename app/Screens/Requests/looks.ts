import type {RequestCategory, RequestEvent} from '@sanh/common/requests/models';
import type {GlyphName} from '../../Components/display/Glyph';
import type {Tone} from '../../Components/theme/palette';

export const categoryIcons: Record<RequestCategory, GlyphName> = {
  technical: 'lightning-bolt-outline',
  repair: 'hammer-wrench',
  cleaning: 'broom',
  other: 'dots-horizontal-circle-outline',
};

export const stepLooks: Record<
  RequestEvent['event'],
  {icon: GlyphName; tone: Tone}
> = {
  submitted: {icon: 'send-outline', tone: 'warning'},
  assigned: {icon: 'account-check-outline', tone: 'primary'},
  in_progress: {icon: 'progress-wrench', tone: 'info'},
  resolved: {icon: 'check', tone: 'success'},
  closed: {icon: 'lock-outline', tone: 'neutral'},
  rejected: {icon: 'close', tone: 'danger'},
  reopened: {icon: 'restore', tone: 'warning'},
};
