import { useLocalSearchParams } from 'expo-router';

import { MessageDetail } from '@/components/advice/MessageDetail';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useMessage } from '@/domains/advice/queries';

export default function MessageScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMessage(id);
  if (query.data) return <MessageDetail message={query.data} updatedAt={query.dataUpdatedAt} />;
  return (
    <DetailScreen>
      <QueryFallback query={query} shape="detail" />
    </DetailScreen>
  );
}
