import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, useColors } from '@/core/theme';
import { getAttachmentPath } from '@/domains/attachments/queries';
import { type Attachment, formatAttachmentDetails, isImage } from '@/domains/attachments/rules';
import { useFileShare } from '@/domains/files/transfer';
import { radius } from '@/tokens';

import { AttachmentImage } from './AttachmentImage';

// Reserves space until the image reports its size.
const DEFAULT_ASPECT_RATIO = 4 / 3;

interface AttachmentCardProps {
  parentPath: string;
  attachment: Attachment;
}

/** Opens its file through the share sheet. An image that fails to load leaves the file's row. */
export function AttachmentCard({ parentPath, attachment }: AttachmentCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const path = getAttachmentPath(parentPath, attachment);
  const share = useFileShare(path);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const hasPreview = isImage(attachment) && !hasImageFailed;
  return (
    <Touchable
      aria-label={t('attachments.open', { name: attachment.fileName })}
      accessibilityHint={formatAttachmentDetails(attachment)}
      aria-busy={share.isPending}
      disabled={share.isPending}
      onPress={() => share.mutate()}
      style={styles.card}
    >
      {hasPreview && (
        <AttachmentImage
          path={path}
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setHasImageFailed(true)}
          style={[styles.image, { aspectRatio }]}
        />
      )}
      <ListRow
        leading={
          !hasPreview && <IconTile icon={isImage(attachment) ? ImageIcon : FileText} tone="blue" />
        }
        title={attachment.fileName}
        subtitle={formatAttachmentDetails(attachment)}
        trailing={
          share.isPending ? (
            <ActivityIndicator color={colors.mutedText} />
          ) : (
            <Icon icon={Share} color="mutedText" />
          )
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  image: { width: '100%', backgroundColor: colors.fill },
}));
