import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/core/api/useErrorMessage';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { SheetActions } from './SheetActions';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): unknown;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { title, message, confirmLabel, cancelLabel, variant = 'danger', isOpen, children } = props;
  const { t } = useTranslation();
  const confirmation = useMutation({
    mutationFn: async () => props.onConfirm(),
    onSuccess: () => props.onClose(),
  });
  const errorMessage = useErrorMessage(confirmation.error);

  function closeSheet() {
    confirmation.reset();
    props.onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={closeSheet}>
      {!!message && <Text color="mutedText">{message}</Text>}
      {children}
      <SheetActions errorMessage={errorMessage}>
        <Button
          variant={variant}
          label={confirmLabel}
          isLoading={confirmation.isPending}
          onPress={confirmation.mutate}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={closeSheet}
        />
      </SheetActions>
    </Sheet>
  );
}
