import { Stack } from 'expo-router';

import { hasConsoleAccess, useSessionStore } from '@/domains/session/store';

// A screen opened by a link gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  const role = useSessionStore((state) => state.session?.user.role);
  if (!role) return null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={hasConsoleAccess(role)}>
        <Stack.Screen name="console" />
      </Stack.Protected>
    </Stack>
  );
}
