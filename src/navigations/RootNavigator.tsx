import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { routeNames } from '../constants/navigation';
import { colors } from '../constants/theme';
import { CanvasScreen } from '../screens/canvas/CanvasScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { PrivacyScreen, TermsScreen } from '../screens/settings/LegalScreens';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { RootStackParamList } from '../types/navigation';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        ...(isMotionReduced && { animation: 'none' }),
      }}
    >
      <Stack.Screen name={routeNames.LIBRARY} component={LibraryScreen} />
      <Stack.Screen
        name={routeNames.CANVAS}
        component={CanvasScreen}
        // The back swipe would take pans and strokes that start at the left edge.
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name={routeNames.PAYWALL} component={PaywallScreen} />
      <Stack.Screen name={routeNames.SETTINGS} component={SettingsScreen} />
      <Stack.Screen name={routeNames.ABOUT} component={AboutScreen} />
      <Stack.Screen name={routeNames.TERMS} component={TermsScreen} />
      <Stack.Screen name={routeNames.PRIVACY} component={PrivacyScreen} />
      <Stack.Screen
        name={routeNames.LICENSES}
        // Keeps the licence texts from being evaluated at launch.
        getComponent={() =>
          require('../screens/settings/LicensesScreen').LicensesScreen
        }
      />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: colors.SURFACE },
});
