// The navigation container. It waits for the session's first status, which decides what a link opens.

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { LoadingState } from '@components/common';
import { COLORS } from '@constants/theme';
import { useServices } from '@contexts/ServicesContext';
import { useSessionStatus } from '@modules/account';

import { createLinking } from './linking';
import RootStack from './RootStack';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background },
};

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Miterline` : 'Miterline'),
};

export default function RootNavigator() {
  const services = useServices();
  const status = useSessionStatus();
  const linking = useMemo(() => createLinking(services), [services]);

  if (status === 'starting') return <LoadingState />;
  return (
    <NavigationContainer linking={linking} theme={THEME} documentTitle={DOCUMENT_TITLE}>
      <RootStack status={status} />
    </NavigationContainer>
  );
}
