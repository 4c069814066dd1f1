import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import History from 'lucide-react-native/icons/history';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { createElement, type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { TabBar } from '@/components/ui/tab-bar';
import { useTheme } from '@/components/ui/theme';
import { AccountSection } from '@/features/account/account-section';
import { CreateAccountScreen } from '@/features/account/create-account-screen';
import { DeleteAccountScreen } from '@/features/account/delete-account-screen';
import { ResetPasswordScreen } from '@/features/account/reset-password-screen';
import { SignInScreen } from '@/features/account/sign-in-screen';
import { CarrierComparisonScreen } from '@/features/compare/carriers/carrier-comparison-screen';
import { CarrierImageScreen } from '@/features/compare/carriers/carrier-image-screen';
import { CarrierMapScreen } from '@/features/compare/carriers/carrier-map-screen';
import { ComparisonImageScreen } from '@/features/compare/comparison-image-screen';
import { ComparisonMapScreen } from '@/features/compare/comparison-map-screen';
import { ComparisonPickerScreen } from '@/features/compare/comparison-picker-screen';
import { ComparisonScreen } from '@/features/compare/comparison-screen';
import { DeadZoneMapScreen } from '@/features/dead-zones/dead-zone-map-screen';
import { DeadZonesScreen } from '@/features/dead-zones/dead-zones-screen';
import { RoadSection } from '@/features/dead-zones/road-section';
import { FullScreenMapScreen } from '@/features/history/full-screen-map-screen';
import { HistoryScreen } from '@/features/history/history-screen';
import { TestDetailScreen } from '@/features/history/test-detail-screen';
import { ReportScreen } from '@/features/report/report-screen';
import { ResultImageScreen } from '@/features/result-image/result-image-screen';
import { ServerFormScreen } from '@/features/servers/server-form-screen';
import { ServerPickerScreen } from '@/features/servers/server-picker-screen';
import { AboutScreen } from '@/features/settings/about-screen';
import { HelpScreen } from '@/features/settings/help-screen';
import { PrivacyScreen } from '@/features/settings/privacy-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { SiteScreen } from '@/features/sites/site-screen';
import { SitesSection } from '@/features/sites/sites-section';
import { SpeedScreen } from '@/features/speed/speed-screen';
import { SurveyHubScreen } from '@/features/survey/survey-hub-screen';
import { SurveyRunScreen } from '@/features/survey/survey-run-screen';
import { SurveySetupScreen } from '@/features/survey/survey-setup-screen';
import { useOpenInterruptedSurvey } from '@/features/survey/use-run';
import { TrendsScreen } from '@/features/trends/trends-screen';
import { TrendsSection } from '@/features/trends/trends-section';
import { useStores } from '@/hooks/app-context';
import { showErrorToast } from '@/hooks/toasts';
import type { StackRoutes, TabRoutes } from '@/hooks/use-app-navigation';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const TAB_PRESENTATIONS: Record<keyof TabRoutes, { title: string; icon: LucideIcon }> = {
  Speed: { title: 'Speed', icon: Gauge },
  Survey: { title: 'Survey', icon: Route },
  History: { title: 'History', icon: History },
  Settings: { title: 'Settings', icon: Settings },
};

/** The sections of History's Insights. Each has its own empty state, an `InsightPrompt`. */
function InsightSections(): ReactElement {
  return (
    <>
      <SitesSection />
      <TrendsSection />
      <RoadSection />
    </>
  );
}

function TabNavigator(): ReactElement {
  useOpenInterruptedSurvey();
  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: TAB_PRESENTATIONS[route.name].title,
        tabBarIcon: ({ color, size }) =>
          createElement(TAB_PRESENTATIONS[route.name].icon, { color, size }),
      })}
    >
      <Tab.Screen name="Speed" component={SpeedScreen} />
      <Tab.Screen name="Survey" component={SurveyHubScreen} />
      <Tab.Screen name="History">
        {({ route }) => <HistoryScreen view={route.params?.view} insights={<InsightSections />} />}
      </Tab.Screen>
      <Tab.Screen name="Settings">
        {() => <SettingsScreen accountSection={<AccountSection />} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}

/** Tells the user whenever a settings change, made on any screen, could not be written. */
function useSettingsSaveAlert(): void {
  const { settingsStore } = useStores();
  const failedSaveCount = useStore(settingsStore, (state) => state.failedSaveCount);
  const isReadOnly = useStore(settingsStore, (state) => state.isReadOnly);
  useEffect(() => {
    if (failedSaveCount === 0) return;
    showErrorToast('Couldn’t save that change', {
      id: 'settingsSaveFailure',
      description: isReadOnly
        ? 'It lasts until you close Wayping. Update the app to save changes.'
        : 'It lasts until you close Wayping. Free up some storage to keep it.',
    });
  }, [failedSaveCount, isReadOnly]);
}

export function RootNavigator(): ReactElement {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  useSettingsSaveAlert();

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          orientation: 'portrait_up',
          // From iOS 26, a swipe anywhere goes back by default, which competes with panning a map.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ServerPicker" component={ServerPickerScreen} />
        <Stack.Screen name="ServerForm" component={ServerFormScreen} />
        <Stack.Screen name="SurveySetup" component={SurveySetupScreen} />
        <Stack.Screen name="SurveyRun" component={SurveyRunScreen} />
        <Stack.Screen name="TestDetail" component={TestDetailScreen} />
        <Stack.Screen name="FullScreenMap" component={FullScreenMapScreen} />
        <Stack.Screen name="ComparisonPicker" component={ComparisonPickerScreen} />
        <Stack.Screen name="Comparison" component={ComparisonScreen} />
        <Stack.Screen name="ComparisonMap" component={ComparisonMapScreen} />
        <Stack.Screen name="ComparisonImage" component={ComparisonImageScreen} />
        <Stack.Screen name="CarrierComparison" component={CarrierComparisonScreen} />
        <Stack.Screen name="CarrierMap" component={CarrierMapScreen} />
        <Stack.Screen name="CarrierImage" component={CarrierImageScreen} />
        <Stack.Screen name="Site" component={SiteScreen} />
        <Stack.Screen name="Trends" component={TrendsScreen} />
        <Stack.Screen name="ResultImage" component={ResultImageScreen} />
        <Stack.Screen name="DeadZones" component={DeadZonesScreen} />
        <Stack.Screen name="DeadZoneMap" component={DeadZoneMapScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
