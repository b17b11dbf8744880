import type {Role} from '@sanh/common/accounts/models';
import type {GlyphName} from '../../Components/display/Glyph';

export const roleIcons: Record<Role, GlyphName> = {
  tenant: 'account-outline',
  staff: 'badge-account-outline',
  executive: 'account-tie-outline',
  stakeholder: 'account-eye-outline',
};
