import {
  DarkTheme,
  DefaultTheme,
  type ErrorBoundaryProps,
  type Href,
  Stack,
  ThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { BackgroundSync } from '@/components/shell/BackgroundSync';
import { MessageScreen } from '@/components/shell/MessageScreen';
import { ToastHost } from '@/components/ui/ToastHost';
import { setStartRoute } from '@/core/navigation';
import { useColors, useSchemeName } from '@/core/theme';
import { type User, useSessionStore } from '@/domains/session/store';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={TriangleAlert}
      tone="red"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

function getStartRoute(user: User | undefined): Href {
  if (!user) return '/sign-in';
  return user.isProfileComplete ? '/' : '/profile-setup';
}

export default function RootLayout() {
  const user = useSessionStore((state) => state.session?.user);
  const { background } = useColors();
  const baseTheme = useSchemeName() === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => setStartRoute(getStartRoute(user)), [user]);
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={user?.isProfileComplete === true}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={user?.isProfileComplete === false}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        <Stack.Protected guard={!user}>
          <Stack.Screen name="sign-in/index" />
          <Stack.Screen name="sign-in/code" />
          <Stack.Screen name="sign-in/verify" />
        </Stack.Protected>
      </Stack>
      {/* Not in the (app) layout, which a link or a notification can stack twice. */}
      {user?.isProfileComplete && <BackgroundSync />}
      <ToastHost />
    </ThemeProvider>
  );
}
