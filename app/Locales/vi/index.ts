import type {en} from '../en';
import {accounts} from './accounts';
import {brands} from './brands';
import {directory} from './directory';
import {failures} from './failures';
import {fees} from './fees';
import {general} from './general';
import {home} from './home';
import {inbox} from './inbox';
import {leases} from './leases';
import {messages} from './messages';
import {outbox} from './outbox';
import {photos} from './photos';
import {problems} from './problems';
import {requests} from './requests';
import {search} from './search';
import {settings} from './settings';
import {shell} from './shell';
import {signIn} from './signIn';
import {signing} from './signing';
import {tenants} from './tenants';

export const vi: typeof en = {
  accounts,
  brands,
  directory,
  fees,
  general,
  home,
  inbox,
  leases,
  messages,
  outbox,
  photos,
  problems,
  requests,
  search,
  settings,
  shell,
  signIn,
  signing,
  tenants,
  errors: {
    ...failures,
    ...accounts.errors,
    ...brands.errors,
    ...directory.errors,
    ...fees.errors,
    ...leases.errors,
    ...requests.errors,
  },
};
