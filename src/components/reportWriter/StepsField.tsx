import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { hideToast, showToast } from '@/core/toast';
import type { ReportFormValues } from '@/domains/reports/form';
import { EMPTY_STEP, listOutOfOrderIndexes, sortStepsByDate } from '@/domains/reports/steps';

import { StepFields } from './StepFields';
import { StepSummary } from './StepSummary';

const { minItems, maxItems } = FIELD_LIMITS.ReportSubmission.steps;

/** The steps as an accordion, so that 30 of them still fit a phone. */
export function StepsField() {
  const { t } = useTranslation();
  const { control, getValues, trigger } = useFormContext<ReportFormValues>();
  const { fields, append, insert, remove, replace } = useFieldArray({ control, name: 'steps' });
  const { isSubmitted } = useFormState({ control });
  const isOutOfOrder = useWatch({
    control,
    name: 'steps',
    compute: (steps) => listOutOfOrderIndexes(steps).length > 0,
  });
  const [expandedIndex, setExpandedIndex] = useState(fields.length === 1 ? 0 : null);

  /** One step's date decides whether the next one is in order. */
  function revalidateSteps() {
    if (isSubmitted) void trigger('steps');
  }

  function addStep() {
    // Undoing an earlier removal could now exceed maxItems.
    hideToast();
    append(EMPTY_STEP, { shouldFocus: false });
    setExpandedIndex(fields.length);
  }

  function removeStep(index: number) {
    const step = getValues(`steps.${index}`);
    remove(index);
    setExpandedIndex(null);
    revalidateSteps();
    showToast(t('reports.writer.stepRemoved'), {
      label: t('common.undo'),
      onPress: () => {
        insert(index, step, { shouldFocus: false });
        setExpandedIndex(index);
        revalidateSteps();
      },
    });
  }

  function sortSteps() {
    replace(sortStepsByDate(getValues('steps')));
    setExpandedIndex(null);
    revalidateSteps();
  }

  return (
    <Field
      label={t('reports.writer.steps')}
      hint={t('reports.writer.stepsHint')}

      accessory={
        <Text variant="badge" color="mutedText">
          {fields.length} / {maxItems}
        </Text>
      }
    >
      <Box gap="md">
        <RowGroup>
          {fields.map(({ id }, index) =>
            index === expandedIndex ? (
              <StepFields
                key={id}
                index={index}
                isRemovable={fields.length > minItems}
                onDateChanged={revalidateSteps}
                onRemove={() => removeStep(index)}
                onCollapse={() => setExpandedIndex(null)}
              />
            ) : (
              <StepSummary key={id} index={index} onExpand={() => setExpandedIndex(index)} />
            ),
          )}
        </RowGroup>
        {isOutOfOrder && (
          <Banner
            icon={ArrowDownUp}
            title={t('reports.writer.outOfOrder')}
            action={{ label: t('reports.writer.sortSteps'), onPress: sortSteps }}
          />
        )}
        <Button
          variant="tinted"
          icon={Plus}
          label={t('reports.writer.addStep')}
          isDisabled={fields.length >= maxItems}
          onPress={addStep}
        />
      </Box>
    </Field>
  );
}
