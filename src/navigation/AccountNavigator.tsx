import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { AccountStackParamList } from './types';
import { SignInScreen } from '@/screens/account/SignInScreen';

const Stack = createNativeStackNavigator<AccountStackParamList>();

/** The screens that are shown while no workspace is open. */
export function AccountNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
