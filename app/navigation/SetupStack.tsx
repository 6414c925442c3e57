import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { SetupParams } from '@/constants/onboarding';
import { ChildrenScreen } from '@/screens/onboarding/ChildrenScreen';
import { ConsentScreen } from '@/screens/onboarding/ConsentScreen';
import { RecoveryCodeScreen } from '@/screens/onboarding/RecoveryCodeScreen';
import { reachStep, useSetup } from '@/stores/setup-store';

import { useNavigationTheme } from './use-navigation-theme';

const Stack = createNativeStackNavigator<SetupParams>();

export function SetupStack(): ReactNode {
  const theme = useNavigationTheme();
  const { steps, stepIndex } = useSetup();

  return (
    <NavigationContainer
      theme={theme}
      initialState={{ routes: steps.slice(0, stepIndex + 1).map((name) => ({ name })) }}
      onStateChange={(state) => state && reachStep(state.index)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="consent" component={ConsentScreen} />
        <Stack.Screen name="children" component={ChildrenScreen} />
        <Stack.Screen name="recoveryCode" component={RecoveryCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
