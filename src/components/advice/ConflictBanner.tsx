import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { formatDate } from '@/core/dates';
import type { AdvisorMessage } from '@/domains/advice/types';

import { MessageContent } from './MessageContent';

/** Explains a version conflict, and shows what the other user saved. */
export function ConflictBanner({ latestMessage }: { latestMessage: AdvisorMessage }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // On a small phone, the banner and the keyboard together would cover the text.
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;
  return (
    <>
      <Banner
        title={t('advice.conflict.title')}
        message={t('advice.conflict.message')}
        action={{ label: t('advice.conflict.action'), onPress: () => setIsOpen(true) }}
      />
      <Sheet
        title={t('advice.conflict.sheetTitle')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <MessageContent
          {...latestMessage}
          dateText={formatDate(latestMessage.updatedAt, 'dayAndTime')}
        />
        <Button
          variant="secondary"
          label={t('common.discard.cancel')}
          onPress={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}
