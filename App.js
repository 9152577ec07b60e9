import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { createServices } from './core/services';
import AppProvider from './global/AppProvider';
import { colors, dark, fonts } from './global/theme';
import * as adapters from './platform';
import EngineView from './platform/EngineView';
import Routes from './routes';

const FONTS = { [fonts.mono]: IBMPlexMono_400Regular, ...MaterialCommunityIcons.font };

function Engine({ session }) {
  const rect = useStore(session.store, (state) => state.rect);
  return <EngineView rect={rect} style={styles.engine} />;
}

export default function App({ makeServices = () => createServices(adapters) }) {
  const [services] = useState(makeServices);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView style={styles.root}>
      <AppProvider services={services}>
        <Engine session={services.engineSession} />
        {(fontsLoaded || fontError) && <Routes />}
      </AppProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  engine: { backgroundColor: dark.ground },
});
