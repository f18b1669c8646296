import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listGradYearOptions } from '@/components/profile/gradYearOptions';
import { listIndustryOptions } from '@/components/reports/industryOptions';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { useNow } from '@/core/clock';
import { size } from '@/tokens';

import { StepsField } from './StepsField';

const limits = FIELD_LIMITS.ReportSubmission;

/** The fields of `reportFormSchema`. */
export function ReportFields() {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      <SelectField
        name="industry"
        label={t('reports.industry')}
        placeholder={t('reports.writer.industryPlaceholder')}
        options={listIndustryOptions(t)}
      />
      <TextField
        name="companyCategory"
        label={t('reports.writer.companyCategory')}
        placeholder={t('reports.writer.companyCategoryPlaceholder')}
        hint={t('reports.writer.companyCategoryHint')}
        characterLimit={limits.companyCategory.maxLength}
      />
      <SelectField
        name="gradYear"
        label={t('profile.gradYear')}
        placeholder={t('profile.gradYearPlaceholder')}
        options={listGradYearOptions(t, now)}
      />
      <StepsField />
      <TextField
        name="message"
        label={t('reports.writer.message')}
        placeholder={t('reports.writer.messagePlaceholder')}
        hint={t('reports.writer.messageHint', { minLength: limits.message.minLength })}
        multiline
        characterLimit={limits.message.maxLength}
        style={styles.message}
      />
    </>
  );
}

const styles = StyleSheet.create({ message: { minHeight: size.control * 3 } });
