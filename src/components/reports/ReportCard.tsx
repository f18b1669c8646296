import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCompact } from '@/core/theme';
import { formatReportSummary, formatReportTitle } from '@/domains/reports/format';
import type { Report } from '@/domains/reports/types';
import { spacing } from '@/tokens';

import { IndustryTile } from './IndustryTile';

export function ReportCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Touchable
      accessibilityHint={t('reports.openHint')}
      onPress={() => router.push(`/reports/${report.id}`)}
      style={styles.item}
    >
      <Card>
        <Box isRow gap="md">
          <IndustryTile industry={report.industry} />
          <Box isFlexible gap="xxs">
            <Text variant="bodyStrong" numberOfLines={3}>
              {formatReportTitle(report)}
            </Text>
            <Text variant="caption" color="mutedText">
              {formatReportSummary(report)}
            </Text>
          </Box>
          {!isCompact && <Icon icon={ChevronRight} color="mutedText" />}
        </Box>
        <Text numberOfLines={3}>{report.message.replace(/\n+/g, ' ')}</Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ item: { marginTop: spacing.md } });
