import {
  DarkTheme,
  DefaultTheme,
  type ErrorBoundaryProps,
  Stack,
  ThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/shell/MessageScreen';
import { ToastHost } from '@/components/ui/ToastHost';
import { useColors, useSchemeName } from '@/core/theme';
import { useSessionStore } from '@/domains/session/store';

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

export default function RootLayout() {
  const user = useSessionStore((state) => state.session?.user);
  const { background } = useColors();
  const baseTheme = useSchemeName() === 'dark' ? DarkTheme : DefaultTheme;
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
      <ToastHost />
    </ThemeProvider>
  );
}
