import type {ScreenTable} from '../../Navigation/ScreenTable';

export type SettingsRoutes = {Settings: undefined};

export const settingsScreens: Partial<ScreenTable<SettingsRoutes>> = {};
