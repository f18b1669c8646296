import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { hasConsoleAccess, type Role } from '@/domains/session/store';

/** The fields of `identitySchema`. */
export function IdentityFields({ role, nameHint }: { role: Role; nameHint?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="displayName"
        label={t('profile.displayName')}
        hint={nameHint}
        autoComplete="name"
      />
      {!hasConsoleAccess(role) && (
        <>
          <TextField
            name="studentNo"
            label={t('profile.studentNo')}
            hint={t('profile.studentNoHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            keyboardType="ascii-capable"
          />
          <TextField name="faculty" label={t('profile.faculty')} />
        </>
      )}
    </>
  );
}
