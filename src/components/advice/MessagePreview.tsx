import Eye from 'lucide-react-native/icons/eye';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useNow } from '@/core/clock';
import { formatDate } from '@/core/dates';
import { normalizeText } from '@/core/text';
import { type MessageValues, normalizeBlockMarkers } from '@/domains/advice/form';
import type { AdvisorMessage } from '@/domains/advice/types';
import { useUser } from '@/domains/session/store';

import { MessageContent } from './MessageContent';

/** The values of the surrounding form as students will read them. */
export function MessagePreview({ message }: { message: AdvisorMessage | undefined }) {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const values = useWatch<MessageValues>();
  const title = normalizeText(values.title ?? '');
  const body = normalizeBlockMarkers(normalizeText(values.body ?? ''));

  if (!title && !body) {
    return (
      <EmptyState
        icon={Eye}
        title={t('advice.editor.emptyPreview.title')}
        message={t('advice.editor.emptyPreview.message')}
      />
    );
  }
  return (
    <MessageContent
      title={title}
      body={body}
      topic={values.topic}
      authorName={message ? message.authorName : user.displayName}
      dateText={formatDate(message?.publishedAt ?? now, 'date')}
    />
  );
}
