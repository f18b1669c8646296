import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { STEP_KIND_STYLES } from '@/components/stepKinds/styles';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/core/dates';
import { joinDetails } from '@/core/text';
import type { ReportFormValues } from '@/domains/reports/form';

const VALIDATED_FIELDS = ['date', 'place', 'action'] as const;

/** A collapsed step, with the errors of its hidden fields. */
export function StepSummary({ index, onExpand }: { index: number; onExpand(): void }) {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<ReportFormValues>();
  const step = getValues(`steps.${index}`);
  const errors = useFormState({ control }).errors.steps?.[index];
  return (
    <ListRow
      leading={<IconTile {...STEP_KIND_STYLES[step.kind]} />}
      title={step.action.trim() || t('reports.writer.stepNumber', { number: index + 1 })}
      subtitle={joinDetails(
        step.date ? formatDate(step.date, 'date') : t('reports.writer.noDate'),
        step.place.trim(),
      )}
      trailing={<Icon icon={ChevronDown} color="mutedText" />}
      onPress={onExpand}
    >
      {VALIDATED_FIELDS.filter((name) => errors?.[name]).map((name) => (
        <Text key={name} role="alert" variant="caption" color="red">
          {t('reports.writer.fieldError', {
            label: t(`reports.writer.${name}`),
            message: errors?.[name]?.message ?? '',
          })}
        </Text>
      ))}
    </ListRow>
  );
}
