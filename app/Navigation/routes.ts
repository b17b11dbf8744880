import type {NavigatorScreenParams} from '@react-navigation/native';
import type {InvoiceStatus} from '@sanh/common/fees/models';
import type {UnreadCounts} from '@sanh/common/inbox/endpoints';
import type {LeaseStatus} from '@sanh/common/leases/status';
import type {RequestStatus} from '@sanh/common/requests/status';
import type {AccountRoutes} from '../Screens/Accounts/routes';
import type {BrandRoutes} from '../Screens/Brands/routes';
import type {CenterRoutes} from '../Screens/Centers/routes';
import type {DashboardRoutes} from '../Screens/Dashboard/routes';
import type {DirectoryRoutes} from '../Screens/Directory/routes';
import type {FeeRoutes} from '../Screens/Fees/routes';
import type {InboxRoutes} from '../Screens/Inbox/routes';
import type {LeaseRoutes} from '../Screens/Leases/routes';
import type {MessageRoutes} from '../Screens/Messages/routes';
import type {RequestRoutes} from '../Screens/Requests/routes';
import type {SettingsRoutes} from '../Screens/Settings/routes';
import type {SignInRoutes} from '../Screens/SignIn/routes';
import type {SigningRoutes} from '../Screens/Signing/routes';
import type {TenantRoutes} from '../Screens/Tenants/routes';

export type TabRoutes = {
  Home: undefined;
  Centers: undefined;
  Leases:
    | {view?: 'open' | 'history'; status?: LeaseStatus; search?: string}
    | undefined;
  Fees: {view?: 'invoices' | 'payments'; status?: InvoiceStatus} | undefined;
  Requests:
    {filter?: RequestStatus | 'open' | 'all'; centerId?: string} | undefined;
  Inbox: {folder?: keyof UnreadCounts} | undefined;
};

type ShellRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** The Centers tab, while no one is signed in. */
  SavedDirectory: undefined;
};

export type Routes = ShellRoutes &
  AccountRoutes &
  BrandRoutes &
  CenterRoutes &
  DashboardRoutes &
  DirectoryRoutes &
  FeeRoutes &
  InboxRoutes &
  LeaseRoutes &
  MessageRoutes &
  RequestRoutes &
  SettingsRoutes &
  SignInRoutes &
  SigningRoutes &
  TenantRoutes;
