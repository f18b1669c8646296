import { useLocalSearchParams } from 'expo-router';

import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { EventManagement } from '@/components/staffEvents/EventManagement';
import { withoutRefusedData } from '@/core/sync/queryState';
import { useConsoleEvent } from '@/domains/staffEvents/queries';

export default function ManageEventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useConsoleEvent(id);
  const event = withoutRefusedData(query).data;
  if (!event) return <FallbackScreen query={query} shape="detail" />;
  return <EventManagement event={event} updatedAt={query.dataUpdatedAt} />;
}
