import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { SignInParams } from '@/constants/onboarding';
import { ChildSignInScreen, JoinScreen, NewPhoneScreen } from '@/screens/onboarding/CodeScreens';
import { CreateHouseholdScreen } from '@/screens/onboarding/CreateHouseholdScreen';
import { ProfileScreen } from '@/screens/onboarding/ProfileScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';

import { useNavigationTheme } from './use-navigation-theme';

const Stack = createNativeStackNavigator<SignInParams>();

export function SignInStack(): ReactNode {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="welcome" component={WelcomeScreen} />
        <Stack.Screen name="createHousehold" component={CreateHouseholdScreen} />
        <Stack.Screen name="join" component={JoinScreen} />
        <Stack.Screen name="profile" component={ProfileScreen} />
        <Stack.Screen name="childSignIn" component={ChildSignInScreen} />
        <Stack.Screen name="newPhone" component={NewPhoneScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
