import { useLocalSearchParams } from 'expo-router';

import { MessageEditor } from '@/components/advice/MessageEditor';
import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { useLastDefined } from '@/core/useLastDefined';
import { useMessage } from '@/domains/advice/queries';

export default function EditMessageScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMessage(id);
  // An open editor keeps its text even if another user deletes the message.
  const message = useLastDefined(query.data);

  if (message) return <MessageEditor message={message} />;
  return <FallbackScreen query={query} shape="form" />;
}
