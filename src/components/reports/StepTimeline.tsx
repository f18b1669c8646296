import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STEP_KIND_STYLES } from '@/components/stepKinds/styles';
import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/core/dates';
import { createThemedStyles, useColors } from '@/core/theme';
import type { ReportStep } from '@/domains/reports/types';
import { radius, size, spacing } from '@/tokens';

function TimelineStep({ step, isLast }: { step: ReportStep; isLast: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = STEP_KIND_STYLES[step.kind];
  return (
    <Box role="listitem" accessible isRow gap="md" align="stretch">
      <Box align="center">
        <View style={[styles.marker, { backgroundColor: useColors().tones[tone].tint }]}>
          <Icon icon={icon} color={tone} size={size.smallIcon} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </Box>
      <Box isFlexible gap="xxs" style={!isLast && styles.spacedContent}>
        <Box isRow isWrapping style={styles.dateLine}>
          <Text variant="captionStrong" color={tone}>
            {step.date ? formatDate(step.date, 'date') : t('reports.writer.noDate')}
          </Text>
          {step.kind !== 'other' && (
            <Text variant="caption" color={tone}>
              {t(`common.stepKinds.${step.kind}`)}
            </Text>
          )}
        </Box>
        {!!step.action && <Text>{step.action}</Text>}
        {!!step.place && (
          <Text variant="caption" color="mutedText">
            {step.place}
          </Text>
        )}
      </Box>
    </Box>
  );
}

export function StepTimeline({ steps }: { steps: ReportStep[] }) {
  return (
    <Card>
      <View role="list">
        {steps.map((step, index) => (
          <TimelineStep key={index} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: { padding: spacing.sm, borderRadius: radius.pill },
  connector: { flex: 1, width: spacing.xxs, backgroundColor: colors.separator },
  dateLine: { columnGap: spacing.sm },
  spacedContent: { paddingBottom: spacing.lg },
}));
