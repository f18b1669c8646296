import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/ui/Box';
import { Chip } from '@/components/ui/Chip';
import { HorizontalScroller } from '@/components/ui/HorizontalScroller';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import type { AgendaEntry } from '@/domains/schedule/agenda';
import { suggestCompanies } from '@/domains/schedule/companies';
import type { ItemFormValues } from '@/domains/schedule/form';

/** Suggests the companies of `entries` as the user types. */
export function CompanyField({ entries }: { entries: AgendaEntry[] }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ItemFormValues>();
  const suggestions = suggestCompanies(entries, useWatch({ control, name: 'company' }));
  return (
    <Box gap="sm">
      <TextField
        name="company"
        label={t('schedule.editor.company')}
        isOptional
        autoCapitalize="words"
        characterLimit={FIELD_LIMITS.ScheduleItemWrite.company.maxLength}
      />
      {suggestions.length > 0 && (
        <HorizontalScroller>
          {suggestions.map((name) => (
            <Chip
              key={name}
              role="button"
              label={name}
              onPress={() => setValue('company', name, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </HorizontalScroller>
      )}
    </Box>
  );
}
