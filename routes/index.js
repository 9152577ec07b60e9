import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AppFrame from '../navigation/AppFrame';
import Editor from '../screens/editor';
import Paywall from '../screens/paywall';
import Preview from '../screens/preview';
import ProjectManager from '../screens/project-manager';
import Settings from '../screens/settings';

const Stack = createNativeStackNavigator();

// The engine's view lies behind the navigator, so screens paint their own ground, and those that
// leave a hole for it do not slide.
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: 'transparent' } };
const OVER_ENGINE = { animation: 'none', gestureEnabled: false };

export default function Routes() {
  return (
    <AppFrame>
      <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Project Manager" component={ProjectManager} />
          <Stack.Screen name="Editor" component={Editor} options={OVER_ENGINE} />
          <Stack.Screen
            name="Preview"
            component={Preview}
            options={{ ...OVER_ENGINE, autoHideHomeIndicator: true }}
          />
          <Stack.Screen name="Paywall" component={Paywall} options={{ animation: 'fade' }} />
          <Stack.Screen name="Settings" component={Settings} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppFrame>
  );
}
