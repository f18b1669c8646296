import { useLocalSearchParams } from 'expo-router';

import { ConsoleEventLoader } from '@/components/staffEvents/ConsoleEventLoader';
import { EventManagement } from '@/components/staffEvents/EventManagement';
import { withoutRefusedData } from '@/core/sync/queryState';
import { useConsoleEvent } from '@/domains/staffEvents/queries';

export default function ManageEventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useConsoleEvent(id);
  return (
    <ConsoleEventLoader query={withoutRefusedData(query)}>
      {(event) => <EventManagement event={event} updatedAt={query.dataUpdatedAt} />}
    </ConsoleEventLoader>
  );
}
