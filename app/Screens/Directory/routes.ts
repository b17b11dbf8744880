import type {ScreenTable} from '../../Navigation/ScreenTable';
import {ManageCategoriesScreen} from './categories/ManageCategoriesScreen';
import {CenterEditorScreen} from './centers/CenterEditorScreen';
import {ManageCenterScreen} from './centers/ManageCenterScreen';
import {ImportDetailScreen} from './import/ImportDetailScreen';
import {ImportFilesScreen} from './import/ImportFilesScreen';
import {ManageDirectoryScreen} from './ManageDirectoryScreen';
import {ManageStoresScreen} from './stores/ManageStoresScreen';
import {StoreEditorScreen} from './stores/StoreEditorScreen';
import {ManageUnitsScreen} from './units/ManageUnitsScreen';

export type DirectoryRoutes = {
  ManageDirectory: undefined;
  ManageCenter: {id: string};
  CenterEditor: {id?: string};
  ManageUnits: {centerId: string};
  ManageStores: {centerId: string};
  StoreEditor: {centerId: string; id?: string};
  ManageCategories: undefined;
  ImportFiles: undefined;
  ImportDetail: {id: string};
};

export const directoryScreens: ScreenTable<DirectoryRoutes> = {
  ManageDirectory: {component: ManageDirectoryScreen, title: 'directory.title'},
  ManageCenter: {
    component: ManageCenterScreen,
    title: 'directory.center.manage',
  },
  CenterEditor: {
    component: CenterEditorScreen,
    title: 'directory.center.details',
  },
  ManageUnits: {component: ManageUnitsScreen, title: 'directory.units.title'},
  ManageStores: {
    component: ManageStoresScreen,
    title: 'directory.stores.title',
  },
  StoreEditor: {component: StoreEditorScreen, title: 'directory.stores.editor'},
  ManageCategories: {
    component: ManageCategoriesScreen,
    title: 'directory.categories.title',
  },
  ImportFiles: {component: ImportFilesScreen, title: 'directory.import.title'},
  ImportDetail: {
    component: ImportDetailScreen,
    title: 'directory.import.title',
  },
};
