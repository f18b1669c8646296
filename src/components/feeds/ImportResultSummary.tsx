import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/core/clock';
import { formatTimestamp } from '@/core/dates';
import { formatImportResult } from '@/domains/feeds/format';
import type { ImportResult } from '@/domains/feeds/queries';

import { SkippedItems } from './SkippedItems';

export function ImportResultSummary({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Box gap="sm" aria-live="polite">
      <Box isRow isWrapping gap="sm">
        <Badge
          tone={result.outcome === 'failed' ? 'red' : 'green'}
          label={t(`staff.feeds.statuses.${result.outcome}`)}
        />
        <Text variant="caption" color="mutedText">
          {t('staff.feeds.checkedAt', { time: formatTimestamp(result.checkedAt, now) })}
        </Text>
      </Box>
      <Text>{formatImportResult(result)}</Text>
      {!!result.errorDetail && (
        <Text variant="caption" color="mutedText" selectable>
          {t('staff.feeds.technicalDetail', { detail: result.errorDetail })}
        </Text>
      )}
      {result.skippedCount > 0 && <SkippedItems result={result} />}
    </Box>
  );
}
