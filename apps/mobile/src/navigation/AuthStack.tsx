import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SIGN_IN_RETURN_PATH } from '@spinehound/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailDraftContext } from '../features/auth/useEmailDraft';
import { CompleteSignInScreen } from '../screens/auth/CompleteSignInScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { useStackOptions } from './useStackOptions';

export type AuthStackParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  CompleteSignIn: { code?: string; error?: string } | undefined;
};

export const authPaths: PathConfigMap<AuthStackParams> = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  ResetPassword: 'reset-password',
  CompleteSignIn: SIGN_IN_RETURN_PATH,
};

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthStack() {
  const { t } = useTranslation('auth');
  const stackOptions = useStackOptions();
  const emailDraft = useState('');
  return (
    <EmailDraftContext value={emailDraft}>
      {/* A card hides the form below it, so that a password manager fills only the visible one. */}
      <Stack.Navigator screenOptions={{ ...stackOptions, presentation: 'card' }}>
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: t('signIn.title') }}
        />
        <Stack.Screen
          name="SignUp"
          component={SignUpScreen}
          options={{ title: t('signUp.title') }}
        />
        <Stack.Screen
          name="ResetPassword"
          component={ResetPasswordScreen}
          options={{ title: t('reset.title') }}
        />
        <Stack.Screen
          name="CompleteSignIn"
          component={CompleteSignInScreen}
          options={{ title: t('complete.title') }}
        />
      </Stack.Navigator>
    </EmailDraftContext>
  );
}
