import type {NoticeType} from '@sanh/common/inbox/endpoints';
import type {GlyphName} from '../../Components/display/Glyph';
import type {Tone} from '../../Components/theme/palette';

export const noticeLooks: Record<NoticeType, {icon: GlyphName; tone: Tone}> = {
  announcement: {icon: 'bullhorn-outline', tone: 'primary'},
  policy: {icon: 'scale-balance', tone: 'warning'},
  event: {icon: 'calendar-star', tone: 'success'},
  news: {icon: 'newspaper-variant-outline', tone: 'info'},
};
