import { Stack } from 'expo-router';

import { useUser } from '@/domains/session/store';

export default function ConsoleLayout() {
  const { role } = useUser();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={role === 'staff'}>
        <Stack.Screen name="members" />
        <Stack.Screen name="features" />
        <Stack.Screen name="feeds" />
      </Stack.Protected>
    </Stack>
  );
}
