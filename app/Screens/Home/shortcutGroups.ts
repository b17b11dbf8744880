import type {Role} from '@sanh/common/accounts/models';
import {executives, leaseParties, management} from '@sanh/common/api/endpoint';
import type {GlyphName} from '../../Components/display/Glyph';
import type {home} from '../../Locales/en/home';

export interface Shortcut {
  to: keyof typeof home.shortcuts;
  icon: GlyphName;
  roles: readonly Role[];
}

interface ShortcutGroup {
  name: keyof typeof home.groups;
  shortcuts: Shortcut[];
}

export const shortcutGroups: ShortcutGroup[] = [
  {
    name: 'operations',
    shortcuts: [
      {to: 'Dashboard', icon: 'chart-box-outline', roles: executives},
      {to: 'Countersign', icon: 'draw-pen', roles: executives},
      {to: 'Requests', icon: 'clipboard-list-outline', roles: management},
      {to: 'NoticeEditor', icon: 'square-edit-outline', roles: management},
    ],
  },
  {
    name: 'retail',
    shortcuts: [
      {to: 'Brands', icon: 'tag-outline', roles: leaseParties},
      {to: 'BrandReview', icon: 'check-decagram-outline', roles: management},
      {to: 'Promotions', icon: 'sale-outline', roles: leaseParties},
    ],
  },
  {
    name: 'administration',
    shortcuts: [
      {to: 'ManageDirectory', icon: 'store-edit-outline', roles: management},
      {to: 'Tenants', icon: 'briefcase-outline', roles: management},
      {to: 'Accounts', icon: 'account-multiple-outline', roles: management},
      {to: 'OperatorDetails', icon: 'domain', roles: executives},
    ],
  },
];
