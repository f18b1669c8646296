import { useTranslation } from 'react-i18next';

import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { useAttachments } from '@/domains/attachments/queries';

import { AttachmentCard } from './AttachmentCard';

/** Flyers are supplementary, so nothing is rendered until the server has listed some. */
export function AttachmentList({ parentPath }: { parentPath: string }) {
  const { t } = useTranslation();
  const { data: attachments = [] } = useAttachments(parentPath);
  if (attachments.length === 0) return null;
  return (
    <Box gap="sm">
      <Text role="heading" variant="heading">
        {t('attachments.title')}
      </Text>
      {attachments.map((attachment) => (
        <AttachmentCard key={attachment.id} parentPath={parentPath} attachment={attachment} />
      ))}
    </Box>
  );
}
