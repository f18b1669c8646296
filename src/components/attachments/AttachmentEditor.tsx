import { useMutation } from '@tanstack/react-query';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/core/api/errors';
import { useIsOffline } from '@/core/connectivity';
import { useDevice } from '@/core/dependencies';
import { pickAndUploadAttachment, useAttachments } from '@/domains/attachments/queries';
import {
  formatByteCount,
  getUploadErrorMessage,
  MAX_ATTACHMENT_COUNT,
  MAX_BYTE_COUNT,
} from '@/domains/attachments/rules';

import { EditableAttachmentRow } from './EditableAttachmentRow';

/** Saves each change at once, independently of the form around it. */
export function AttachmentEditor({ parentPath }: { parentPath: string }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const isOffline = useIsOffline();
  const query = useAttachments(parentPath);
  const upload = useMutation({ mutationFn: () => pickAndUploadAttachment(files, parentPath) });
  const attachments = query.data ?? [];
  const isFull = attachments.length >= MAX_ATTACHMENT_COUNT;

  function getHint() {
    if (isOffline) return t('attachments.needsConnection');
    if (!isFull) return t('attachments.limits', { size: formatByteCount(MAX_BYTE_COUNT) });
    return t('attachments.errors.attachment_limit_reached', {
      maxAttachmentCount: MAX_ATTACHMENT_COUNT,
    });
  }

  return (
    <Field
      label={t('attachments.title')}
      isOptional
      hint={getHint()}
      error={upload.error ? getUploadErrorMessage(upload.error) : undefined}
      accessory={
        query.data && (
          <Text variant="badge" color="mutedText">
            {attachments.length} / {MAX_ATTACHMENT_COUNT}
          </Text>
        )
      }
    >
      {!isOffline && !query.data && query.error && (
        <Banner
          title={t('common.loadFailed')}
          message={getErrorMessage(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
      {attachments.length > 0 && (
        <RowGroup>
          {attachments.map((attachment) => (
            <EditableAttachmentRow
              key={attachment.id}
              parentPath={parentPath}
              attachment={attachment}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="tinted"
        icon={Paperclip}
        label={t(upload.isPending ? 'attachments.uploading' : 'attachments.add')}
        isDisabled={isOffline || isFull}
        isLoading={query.isPending || upload.isPending}
        onPress={upload.mutate}
      />
    </Field>
  );
}
