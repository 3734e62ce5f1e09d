import type {ScreensOf} from '../../navigation/routes';
import {ForgotPasswordScreen} from './ForgotPasswordScreen';
import {ResetPasswordScreen} from './ResetPasswordScreen';
import {SignInScreen} from './SignInScreen';
import {SignUpScreen} from './SignUpScreen';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: {email: string};
  ResetPassword: {email: string};
};

export const authScreens: ScreensOf<AuthRoutes> = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};
