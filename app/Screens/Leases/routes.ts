import type {ScreenTable} from '../../Navigation/ScreenTable';
import {LeaseDetailScreen} from './LeaseDetailScreen';
import {LeaseDocumentScreen} from './LeaseDocumentScreen';
import {LeaseEditorScreen} from './LeaseEditorScreen';
import {LeaseHistoryScreen} from './LeaseHistoryScreen';

export type LeaseRoutes = {
  LeaseDetail: {id: string};
  LeaseEditor: {id?: string};
  LeaseHistory: {id: string};
  LeaseDocument: {url: string};
};

export const leaseScreens: ScreenTable<LeaseRoutes> = {
  LeaseDetail: {component: LeaseDetailScreen, title: 'leases.title'},
  LeaseEditor: {component: LeaseEditorScreen, title: 'leases.editor.title'},
  LeaseHistory: {component: LeaseHistoryScreen, title: 'leases.log.title'},
  LeaseDocument: {
    component: LeaseDocumentScreen,
    title: 'leases.documents.one',
  },
};
