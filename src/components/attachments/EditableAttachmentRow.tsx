import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useIsOffline } from '@/core/connectivity';
import { createThemedStyles } from '@/core/theme';
import { deleteAttachment, getAttachmentPath } from '@/domains/attachments/queries';
import { type Attachment, formatAttachmentDetails, isImage } from '@/domains/attachments/rules';
import { radius, size } from '@/tokens';

import { AttachmentImage } from './AttachmentImage';

interface EditableAttachmentRowProps {
  parentPath: string;
  attachment: Attachment;
}

export function EditableAttachmentRow({ parentPath, attachment }: EditableAttachmentRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = attachment.fileName;
  return (
    <>
      <ListRow
        leading={
          isImage(attachment) ? (
            <AttachmentImage
              path={getAttachmentPath(parentPath, attachment)}
              style={styles.thumbnail}
            />
          ) : (
            <IconTile icon={FileText} tone="blue" />
          )
        }
        title={name}
        subtitle={formatAttachmentDetails(attachment)}
        trailing={
          <IconButton
            icon={Trash}
            label={t('attachments.delete.action', { name })}
            isDisabled={isOffline}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        title={t('attachments.delete.title')}
        message={t('attachments.delete.message', { name })}
        confirmLabel={t('attachments.delete.confirm')}
        isOpen={isConfirming}
        onConfirm={() => deleteAttachment(parentPath, attachment)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.tile,
    backgroundColor: colors.fill,
  },
}));
