import type {ScreenTable} from '../../Navigation/ScreenTable';
import {AcceptInvitationScreen} from './AcceptInvitationScreen';
import {ForgotPasswordScreen} from './ForgotPasswordScreen';
import {ResetPasswordScreen} from './ResetPasswordScreen';
import {SignInScreen} from './SignInScreen';

export type SignInRoutes = {
  SignIn: undefined;
  ForgotPassword: {email: string};
  ResetPassword: {token?: string; askedFor?: string} | undefined;
  AcceptInvitation: {token: string} | undefined;
};

export const signInScreens: ScreenTable<SignInRoutes> = {
  SignIn: {component: SignInScreen},
  ForgotPassword: {
    component: ForgotPasswordScreen,
    title: 'signIn.forgot.title',
  },
  ResetPassword: {component: ResetPasswordScreen, title: 'signIn.reset.title'},
  AcceptInvitation: {
    component: AcceptInvitationScreen,
    title: 'signIn.invitation.title',
  },
};
