import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listStepKindOptions } from '@/components/stepKinds/options';
import { Box } from '@/components/ui/Box';
import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { spacing } from '@/tokens';

import { StepDateField } from './StepDateField';

const limits = FIELD_LIMITS.SubmissionStep;

interface StepFieldsProps {
  index: number;
  isRemovable: boolean;
  onDateChanged(): void;
  onRemove(): void;
  onCollapse(): void;
}

/** An expanded step. */
export function StepFields(props: StepFieldsProps) {
  const { index, isRemovable, onDateChanged, onRemove, onCollapse } = props;
  const { t } = useTranslation();
  return (
    <Box gap="lg" style={styles.fields}>
      <Box isRow gap="sm">
        <Box isFlexible>
          <Text role="heading" variant="bodyStrong">
            {t('reports.writer.stepNumber', { number: index + 1 })}
          </Text>
        </Box>
        {isRemovable && (
          <IconButton icon={Trash} label={t('reports.writer.removeStep')} onPress={onRemove} />
        )}
        <IconButton
          icon={ChevronUp}
          label={t('reports.writer.collapseStep')}
          onPress={onCollapse}
        />
      </Box>
      <SelectField
        name={`steps.${index}.kind`}
        label={t('reports.writer.kind')}
        placeholder={t('reports.writer.kind')}
        options={listStepKindOptions(t)}
      />
      <StepDateField index={index} onChanged={onDateChanged} />
      <TextField
        name={`steps.${index}.place`}
        label={t('reports.writer.place')}
        placeholder={t('reports.writer.placePlaceholder')}
        characterLimit={limits.place.maxLength}
      />
      <TextField
        name={`steps.${index}.action`}
        label={t('reports.writer.action')}
        placeholder={t('reports.writer.actionPlaceholder')}
        multiline
        characterLimit={limits.action.maxLength}
      />
    </Box>
  );
}

const styles = StyleSheet.create({ fields: { padding: spacing.lg, paddingTop: spacing.md } });
