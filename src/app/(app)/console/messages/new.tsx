import { MessageEditor } from '@/components/advice/MessageEditor';

export default function NewMessageScreen() {
  return <MessageEditor />;
}
