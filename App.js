// The root component: fonts, providers and the error boundary. An entry point passes `services`.

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, KeyboardProvider, LoadingState, ToastHost } from '@components/common';
import { COLORS, FONTS } from '@constants/theme';
import { ServicesContext } from '@contexts/ServicesContext';
import { SessionWatcher } from '@modules/account';
import RootNavigator from '@navigation/RootNavigator';
import { configureListScheduling } from '@utils/listScheduling';

const FONT_SOURCES = {
  [FONTS.regular]: require('./assets/fonts/Inter_400Regular.ttf'),
  [FONTS.medium]: require('./assets/fonts/Inter_500Medium.ttf'),
  [FONTS.semibold]: require('./assets/fonts/Inter_600SemiBold.ttf'),
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();
configureListScheduling();

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // If a font fails to load, the system font takes its place.
  const areFontsSettled = areFontsLoaded || Boolean(fontError);

  useEffect(() => {
    if (areFontsSettled) SplashScreen.hide();
  }, [areFontsSettled]);

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider style={styles.root}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <ErrorBoundary>
            <SessionWatcher />
            {areFontsSettled ? <RootNavigator /> : <LoadingState />}
          </ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: COLORS.background },
});
