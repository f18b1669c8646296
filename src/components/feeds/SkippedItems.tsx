import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ImportResult } from '@/domains/feeds/queries';

/** A link to a sheet that lists the items which an import skipped. */
export function SkippedItems({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const unlistedCount = result.skippedCount - result.skippedItems.length;
  return (
    <Box align="flex-start">
      <Button
        variant="link"
        label={t('staff.feeds.skipped.show')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('staff.feeds.skipped.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {result.skippedItems.map(({ title, code, detail }, index) => (
          <Box key={index} gap="xxs">
            <Text variant="bodyStrong">{title || t('staff.feeds.skipped.untitled')}</Text>
            <Text variant="caption">{t(`staff.feeds.skipped.reasons.${code}`)}</Text>
            <Text variant="caption" color="mutedText" selectable>
              {t('staff.feeds.technicalDetail', { detail })}
            </Text>
          </Box>
        ))}
        {unlistedCount > 0 && (
          <Text color="mutedText">{t('staff.feeds.skipped.more', { count: unlistedCount })}</Text>
        )}
        <Button variant="secondary" label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </Box>
  );
}
