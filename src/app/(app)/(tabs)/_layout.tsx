import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';
import { useFlags } from '@/domains/campus/queries';
import { hasConsoleAccess, useUser } from '@/domains/session/store';

export default function TabsLayout() {
  const flags = useFlags();
  const { role } = useUser();
  const isVisibleByName = {
    index: flags.events,
    schedule: flags.schedule,
    reports: flags.reports,
    advice: flags.advisorMessages,
    staff: hasConsoleAccess(role),
  };
  const isPaused = !Object.values(isVisibleByName).includes(true);

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.entries({ ...isVisibleByName, paused: isPaused }).map(([name, isVisible]) => (
        <Tabs.Protected key={name} guard={isVisible}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
