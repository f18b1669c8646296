import { useLocalSearchParams } from 'expo-router';

import { MessageDetail } from '@/components/advice/MessageDetail';
import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { useMessage } from '@/domains/advice/queries';

export default function MessageScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMessage(id);
  if (query.data) return <MessageDetail message={query.data} updatedAt={query.dataUpdatedAt} />;
  return <FallbackScreen query={query} shape="article" />;
}
