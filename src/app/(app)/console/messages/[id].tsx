import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MessageEditor } from '@/components/advice/MessageEditor';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useMessage } from '@/domains/advice/queries';

export default function EditMessageScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMessage(id);
  // An open editor keeps its text even if another user deletes the message.
  const [message, setMessage] = useState(query.data);
  if (query.data && query.data !== message) setMessage(query.data);

  if (message) return <MessageEditor message={message} />;
  return (
    <DetailScreen leadingButton="close">
      <QueryFallback query={query} shape="detail" />
    </DetailScreen>
  );
}
