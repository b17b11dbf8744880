import type {ScreenTable} from '../../Navigation/ScreenTable';

export type DirectoryRoutes = {
  ManageDirectory: undefined;
  CenterEditor: {id?: string};
  StoreEditor: {centerId: string; id?: string};
};

export const directoryScreens: Partial<ScreenTable<DirectoryRoutes>> = {};
