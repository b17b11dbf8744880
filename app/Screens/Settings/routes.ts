import type {ScreenTable} from '../../Navigation/ScreenTable';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {ChangeSecondFactorScreen} from './ChangeSecondFactorScreen';
import {SettingsScreen} from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  ChangePassword: undefined;
  ChangeSecondFactor: undefined;
};

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: {component: SettingsScreen, title: 'settings.title'},
  ChangePassword: {
    component: ChangePasswordScreen,
    title: 'settings.password.title',
  },
  ChangeSecondFactor: {
    component: ChangeSecondFactorScreen,
    title: 'settings.factor.title',
  },
};
