import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useIsOffline } from '@/core/connectivity';
import type { MessageStatus } from '@/domains/advice/types';

interface MessageActionsProps {
  isPublished: boolean;
  submittingStatus: MessageStatus | null;
  onSubmit(status: MessageStatus): Promise<void>;
}

/** The editor's footer. Both buttons save the text; they differ in the status that they set. */
export function MessageActions({ isPublished, submittingStatus, onSubmit }: MessageActionsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Box isRow gap="sm" align="stretch">
      <Button
        variant="secondary"
        label={isPublished ? t('advice.unpublish.action') : t('advice.editor.saveDraft')}
        isDisabled={isOffline}
        isLoading={submittingStatus === 'draft'}
        onPress={() => (isPublished ? setIsConfirming(true) : onSubmit('draft'))}
        style={styles.button}
      />
      <Button
        label={isPublished ? t('common.save') : t('advice.editor.publish')}
        isDisabled={isOffline}
        isLoading={submittingStatus === 'published'}
        onPress={() => onSubmit('published')}
        style={styles.button}
      />
      <ConfirmSheet
        title={t('advice.unpublish.title')}
        message={t('advice.unpublish.message')}
        confirmLabel={t('advice.unpublish.confirm')}
        isOpen={isConfirming}
        // The sheet closes at once; the form shows the progress and any error.
        onConfirm={() => void onSubmit('draft')}
        onClose={() => setIsConfirming(false)}
      />
    </Box>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
