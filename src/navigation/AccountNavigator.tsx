import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SHELL_GAP } from '@/constants/layout';
import { useLayout } from '@/hooks/useLayout';
import { useSession } from '@/hooks/useSession';
import { useIsSigningIn } from '@/hooks/useSignIn';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { ForgotPasswordScreen } from '@/screens/account/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/screens/account/ResetPasswordScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { SignUpScreen } from '@/screens/account/SignUpScreen';
import { ChooseWorkspaceScreen } from '@/screens/workspaces/ChooseWorkspaceScreen';
import { WorkspaceSettingsScreen } from '@/screens/workspaces/WorkspaceSettingsScreen';
import { WorkspacesScreen } from '@/screens/workspaces/WorkspacesScreen';
import type { AccountStackParamList } from './types';

const Stack = createNativeStackNavigator<AccountStackParamList>();

const SIGN_IN_SCREENS = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

/** The account and team screens in the stack of an open workspace. */
export const ACCOUNT_SCREENS = (
  <>
    {SIGN_IN_SCREENS}
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="Workspaces" component={WorkspacesScreen} />
    <Stack.Screen name="WorkspaceSettings" component={WorkspaceSettingsScreen} />
  </>
);

/** The screens that are shown while no workspace is open. */
export function AccountNavigator(): ReactNode {
  const { account, isExpired } = useSession();
  // The form stays on screen until the account's workspaces have been fetched.
  const isFinishingSignIn = useIsSigningIn() && !isExpired;
  const isSignedIn = account !== null && !isFinishingSignIn;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn && (
        <>
          <Stack.Screen name="Workspaces" component={ChooseWorkspaceScreen} />
          <Stack.Screen name="Account" component={StandaloneAccountScreen} />
        </>
      )}
      {(!isSignedIn || isExpired) && SIGN_IN_SCREENS}
    </Stack.Navigator>
  );
}

/** Adds the margins that the shell gives a screen on a tablet. */
function StandaloneAccountScreen(): ReactNode {
  const { isPhone } = useLayout();
  return (
    <SafeAreaView
      edges={isPhone ? [] : ['top', 'bottom']}
      style={{ flex: 1, paddingTop: isPhone ? 0 : SHELL_GAP }}
    >
      <AccountScreen />
    </SafeAreaView>
  );
}
