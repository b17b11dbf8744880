import {
  everyone,
  executives,
  leaseParties,
  management,
  tenantsOnly,
} from '@sanh/common/api/endpoint';
import type {Routes, TabRoutes} from '../../app/Navigation/routes';
import logins from '../logins.json' with {type: 'json'};
import {
  attach,
  card,
  enter,
  failServer,
  goOffline,
  named,
  scrollToEnd,
} from './steps';
import {start, type Stop} from './Stop';

type RouteName = Exclude<keyof Routes, 'Tabs'> | keyof TabRoutes;

/** A stop for every route, and any number for a route's sheets and states. */
type Tour = Record<RouteName, Stop> & Record<`${RouteName}_${string}`, Stop>;

const {email = '', password = ''} = logins[0] ?? {};
const CATEGORIES = new URL(
  '../demo/directoryData/categories.csv',
  import.meta.url,
);
const STORE = 'Cà phê Lá Me';
const CENTER = 'Sen Hồng Plaza Hoàn Kiếm';

const SignIn = start(['signedOut']);
const Home = start(everyone);
const office = start(management);
const parties = start(leaseParties);
const Settings = Home.go('home.settings');
const Centers = Home.go('shell.tabs.centers');
const CenterDetail = Centers.go(named(CENTER));
const pinned = CenterDetail.go(
  enter('search.placeholderWithin', STORE),
  named(STORE),
);
const Leases = parties.go('shell.tabs.leases');
const LeaseDetail = Leases.go(card('leases.status.expiring'));
const draft = Leases.for(management).go(card('leases.status.draft'));
const toSign = Leases.for(['tenant', 'executive']).go(card('leases.yourTurn'));
const Sign = toSign.go('signing.start');
const Fees = parties.go('shell.tabs.fees');
const InvoiceDetail = Fees.go(
  'fees.status.overdue',
  card('fees.status.overdue'),
);
const Requests = parties.go('shell.tabs.requests');
const NewRequest = Requests.for(tenantsOnly).go('requests.new');
const Inbox = Home.go('shell.tabs.inbox');
const threads = Inbox.for(leaseParties).go('inbox.tabs.threads');
const Brands = parties.go('home.shortcuts.Brands');
const BrandReview = office.go('home.shortcuts.BrandReview');
const Promotions = parties.go('home.shortcuts.Promotions');
const ManageDirectory = office.go('home.shortcuts.ManageDirectory');
const ManageCenter = ManageDirectory.go(named(CENTER));
const ManageStores = ManageCenter.go('directory.stores.title');
const ImportFiles = ManageDirectory.go('directory.import.title');
const Tenants = office.go('home.shortcuts.Tenants');
const TenantDetail = Tenants.go(named('Lá Me'));
const Accounts = office.go('home.shortcuts.Accounts');
const AccountDetail = Accounts.go(named(email));

export const tour: Tour = {
  SignIn,
  SignIn_errors: SignIn.go('signIn.action'),
  SignIn_code: SignIn.go(
    enter('signIn.email', email),
    enter('signIn.password', password),
    'signIn.action',
  ),
  ForgotPassword: SignIn.go('signIn.forgot.title'),
  ResetPassword: SignIn.go('signIn.forgot.title', 'signIn.forgot.haveCode'),
  AcceptInvitation: SignIn.go('signIn.invitation.have'),
  SavedDirectory: Settings.for(tenantsOnly).go(
    'settings.signOut.action',
    'settings.signOut.action',
    'signIn.searchDirectory',
  ),

  Home,
  Home_offline: Home.go(goOffline),
  Dashboard: start(executives).go('home.shortcuts.Dashboard'),
  Settings,
  Settings_signOut: Settings.go('settings.signOut.action'),
  ChangePassword: Settings.go('settings.password.title'),
  ChangeSecondFactor: Settings.go('settings.factor.title'),

  Centers,
  Centers_results: Centers.go(enter('search.placeholder', 'ca phe')),
  Centers_noResults: Centers.go(enter('search.placeholder', 'zzzz')),
  CenterDetail,
  FloorPlan: CenterDetail.go(named('L1')),
  FloorPlan_store: pinned,
  StoreDetail: pinned.go('search.plan.details'),

  Leases,
  Leases_history: Leases.go('leases.list.history'),
  Leases_failing: parties.go(failServer, 'shell.tabs.leases'),
  LeaseDetail,
  LeaseDetail_draft: draft,
  LeaseDetail_send: draft.go('leases.send.title'),
  LeaseDetail_offline: toSign.go(goOffline),
  LeaseEditor: draft.go('general.edit'),
  LeaseEditor_errors: Leases.for(management).go(
    'leases.list.add',
    'leases.editor.save',
  ),
  LeaseHistory: LeaseDetail.go('leases.log.title'),
  LeaseDocument: LeaseDetail.go('leases.documents.signed_copy'),
  Sign,
  Sign_code: Sign.go(scrollToEnd, 'signing.proceed'),
  Countersign: start(executives).go('home.shortcuts.Countersign'),

  Fees,
  Fees_payments: Fees.go('fees.paymentHistory'),
  InvoiceDetail,
  InvoiceDetail_record: InvoiceDetail.for(management).go('fees.record.title'),
  NewInvoice: Fees.for(management).go('fees.issue.title'),
  PayInvoice: InvoiceDetail.for(tenantsOnly).go('fees.pay.action'),

  Requests,
  Requests_offline: Requests.go(goOffline, 'requests.status.rejected'),
  RequestDetail: Requests.go(card('requests.status.in_progress')),
  NewRequest,
  NewRequest_errors: NewRequest.go('requests.send'),
  Inbox,
  Inbox_notifications: Inbox.for(leaseParties).go('inbox.tabs.notifications'),
  Inbox_threads: threads,
  Inbox_newMessage: threads.go('messages.new'),
  Thread: threads.go(named('Sen Hồng')),
  Notice: Inbox.go(named('/')),
  NoticeEditor: office.go('home.shortcuts.NoticeEditor'),

  Brands,
  BrandDetail: Brands.go(named(STORE)),
  BrandDetail_review: BrandReview.go(card('brands.status.pending')),
  AddBrand: Brands.for(tenantsOnly).go('brands.add'),
  EditBrand: Brands.for(tenantsOnly).go(named(STORE), 'brands.edit'),
  BrandReview,
  Promotions,
  NewPromotion: Promotions.for(management).go('brands.promotions.add'),
  NewPromotion_calendar: Promotions.for(management).go(
    'brands.promotions.add',
    'general.openCalendar',
  ),

  ManageDirectory,
  ManageCenter,
  ManageCenter_specialDay: ManageCenter.go('directory.special.add'),
  CenterEditor: ManageCenter.go('directory.center.edit'),
  ManageUnits: ManageCenter.go('directory.units.title'),
  ManageStores,
  StoreEditor: ManageStores.go(named('Bánh Mì')),
  ManageCategories: ManageDirectory.go('directory.categories.title'),
  ImportFiles,
  ImportDetail: ImportFiles.go(
    attach('directory.import.addFile', CATEGORIES),
    'directory.import.check',
  ),

  Tenants,
  TenantDetail,
  AddTenant: Tenants.go('tenants.add'),
  AddTenant_centers: Tenants.go('tenants.add', 'accounts.centers'),
  EditTenant: TenantDetail.go('tenants.edit'),
  OperatorDetails: start(executives).go('home.shortcuts.OperatorDetails'),
  Accounts,
  AccountDetail,
  InviteUser: Accounts.go('accounts.invitation.title'),
  EditAccount: AccountDetail.for(executives).go('accounts.edit'),
};
