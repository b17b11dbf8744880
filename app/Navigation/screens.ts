import {accountScreens} from '../Screens/Accounts/routes';
import {brandScreens} from '../Screens/Brands/routes';
import {CentersScreen} from '../Screens/Centers/CentersScreen';
import {centerScreens} from '../Screens/Centers/routes';
import {dashboardScreens} from '../Screens/Dashboard/routes';
import {directoryScreens} from '../Screens/Directory/routes';
import {feeScreens} from '../Screens/Fees/routes';
import {inboxScreens} from '../Screens/Inbox/routes';
import {leaseScreens} from '../Screens/Leases/routes';
import {messageScreens} from '../Screens/Messages/routes';
import {requestScreens} from '../Screens/Requests/routes';
import {settingsScreens} from '../Screens/Settings/routes';
import {signInScreens} from '../Screens/SignIn/routes';
import {signingScreens} from '../Screens/Signing/routes';
import {tenantScreens} from '../Screens/Tenants/routes';
import type {Routes} from './routes';
import type {ScreenTable} from './ScreenTable';
import {Tabs} from './Tabs';

/** The first screen is the one that opens. */
export type ScreenSet = Partial<ScreenTable<Routes>>;

export const signedOutScreens: ScreenSet = {
  ...signInScreens,
  SavedDirectory: {component: CentersScreen, title: 'shell.tabs.centers'},
  ...centerScreens,
};

export const signedInScreens: ScreenSet = {
  Tabs: {component: Tabs},
  ...accountScreens,
  ...brandScreens,
  ...centerScreens,
  ...dashboardScreens,
  ...directoryScreens,
  ...feeScreens,
  ...inboxScreens,
  ...leaseScreens,
  ...messageScreens,
  ...requestScreens,
  ...settingsScreens,
  ...signingScreens,
  ...tenantScreens,
};
