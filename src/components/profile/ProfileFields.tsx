import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/ui/ChipField';
import { SelectField } from '@/components/ui/SelectField';
import { useNow } from '@/core/clock';
import { SELECTABLE_ROLES } from '@/domains/profile/form';
import { hasConsoleAccess, type Role } from '@/domains/session/store';

import { IdentityFields } from './IdentityFields';
import { listGradYearOptions } from './gradYearOptions';

/** The fields of `profileFormSchema`. */
export function ProfileFields({ role }: { role: Role }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      <IdentityFields role={role} />
      {!hasConsoleAccess(role) && (
        <>
          <SelectField
            name="gradYear"
            label={t('profile.gradYear')}
            placeholder={t('profile.gradYearPlaceholder')}
            options={listGradYearOptions(t, now)}
          />
          <ChipField
            name="role"
            label={t('profile.role')}
            hint={t('profile.roleHint')}
            options={SELECTABLE_ROLES.map((value) => ({
              value,
              label: t(`profile.roles.${value}`),
            }))}
          />
        </>
      )}
    </>
  );
}
