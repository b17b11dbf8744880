import type {ScreenTable} from '../../Navigation/ScreenTable';
import {AccountDetailScreen} from './AccountDetailScreen';
import {AccountsScreen} from './AccountsScreen';
import {EditAccountScreen} from './EditAccountScreen';
import {InviteUserScreen} from './InviteUserScreen';

export type AccountRoutes = {
  Accounts: undefined;
  AccountDetail: {id: string};
  InviteUser: {tenantId: string} | undefined;
  EditAccount: {id: string};
};

export const accountScreens: ScreenTable<AccountRoutes> = {
  Accounts: {component: AccountsScreen, title: 'accounts.title'},
  AccountDetail: {component: AccountDetailScreen, title: 'accounts.account'},
  InviteUser: {component: InviteUserScreen, title: 'accounts.invitation.title'},
  EditAccount: {component: EditAccountScreen, title: 'accounts.edit'},
};
