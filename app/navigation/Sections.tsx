import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';

import type { Section, SectionParams } from '@/constants/sections';
import { useSections } from '@/hooks/use-sections';
import { AssistantScreen } from '@/screens/AssistantScreen';
import { DocumentsScreen } from '@/screens/DocumentsScreen';
import { FamilyScreen } from '@/screens/FamilyScreen';
import { InboxScreen } from '@/screens/InboxScreen';
import { MoreScreen } from '@/screens/MoreScreen';
import { PrivateScreen } from '@/screens/PrivateScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TodayScreen } from '@/screens/TodayScreen';
import { TripsScreen } from '@/screens/TripsScreen';
import { WeekScreen } from '@/screens/WeekScreen';
import { savedNavigation, saveNavigation } from '@/stores/navigation-store';

import { Desk } from './Desk';
import { SectionBar } from './SectionBar';
import { useNavigationTheme } from './use-navigation-theme';

const Tabs = createBottomTabNavigator<SectionParams>();

const SCREENS: Record<Section, ComponentType> = {
  today: TodayScreen,
  week: WeekScreen,
  inbox: InboxScreen,
  assistant: AssistantScreen,
  documents: DocumentsScreen,
  trips: TripsScreen,
  family: FamilyScreen,
  private: PrivateScreen,
  settings: SettingsScreen,
  more: MoreScreen,
};

export function Sections(): ReactNode {
  const theme = useNavigationTheme();
  const sections = useSections();

  return (
    <NavigationContainer
      theme={theme}
      initialState={savedNavigation()}
      onStateChange={saveNavigation}
    >
      <Tabs.Navigator
        tabBar={(props) => <SectionBar {...props} />}
        screenLayout={({ children }) => <Desk>{children}</Desk>}
        screenOptions={{ headerShown: false }}
      >
        {sections.map((section) => (
          <Tabs.Screen key={section} name={section} component={SCREENS[section]} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
