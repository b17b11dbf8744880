import type {ScreenTable} from '../../Navigation/ScreenTable';
import {SignInScreen} from './SignInScreen';

export type SignInRoutes = {SignIn: undefined};

export const signInScreens: Partial<ScreenTable<SignInRoutes>> = {
  SignIn: {component: SignInScreen},
};
