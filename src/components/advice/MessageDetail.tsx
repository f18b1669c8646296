import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { AttachmentList } from '@/components/attachments/AttachmentList';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { formatDate } from '@/core/dates';
import { joinDetails } from '@/core/text';
import { getMessageDate } from '@/domains/advice/dates';
import { useReadReceipt } from '@/domains/advice/readReceipts';
import type { AdvisorMessage } from '@/domains/advice/types';
import { hasConsoleAccess, useUser } from '@/domains/session/store';

import { MessageContent } from './MessageContent';

interface MessageDetailProps {
  message: AdvisorMessage;
  updatedAt: number;
}

export function MessageDetail({ message, updatedAt }: MessageDetailProps) {
  const { t } = useTranslation();
  const { role } = useUser();
  useReadReceipt(message);

  return (
    <DetailScreen
      actions={
        hasConsoleAccess(role) && (
          <IconButton
            icon={Pencil}
            label={t('advice.editor.titles.published')}
            onPress={() => router.push(`/console/messages/${message.id}`)}
          />
        )
      }
    >
      <OfflineBanner updatedAt={updatedAt} />
      {message.status === 'draft' && <Banner icon={EyeOff} title={t('advice.draftNotice')} />}
      <MessageContent
        {...message}
        dateText={joinDetails(
          formatDate(getMessageDate(message), 'date'),
          t('advice.readingTime', { minutes: message.readingMinutes }),
        )}
      />
      <AttachmentList parentPath={`/advisor-messages/${message.id}`} />
    </DetailScreen>
  );
}
