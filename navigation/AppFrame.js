import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import DialogHost from '../components/DialogHost';
import { isTablet } from '../core/app/dock-layout';
import LandscapeOnly from './LandscapeOnly';
import Lifecycle from './Lifecycle';
import ScreenBoundary from './ScreenBoundary';

/** What every screen stands in: safe areas, the status bar, dialogs and the app's lifecycle. */
export default function AppFrame({ children }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" hidden={!isTablet(useWindowDimensions())} />
      <LandscapeOnly>
        <DialogHost>
          <Lifecycle />
          <ScreenBoundary>{children}</ScreenBoundary>
        </DialogHost>
      </LandscapeOnly>
    </SafeAreaProvider>
  );
}
