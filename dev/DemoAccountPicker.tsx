import { Box } from '@/components/ui/Box';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { getErrorMessage } from '@/core/api/errors';
import { fetchItems, httpClient } from '@/core/api/httpClient';
import { useDevice } from '@/core/dependencies';
import { startSession } from '@/domains/session/lifecycle';
import type { Session, User } from '@/domains/session/store';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

export function DemoAccountPicker() {
  const { t } = useTranslation();
  const device = useDevice();
  const accounts = useQuery({
    queryKey: ['demoAccounts'],
    queryFn: () => fetchItems<User>('/dev/accounts'),
  });
  const signIn = useMutation({
    async mutationFn(email: string) {
      await startSession(device, (await httpClient.post<Session>('/dev/sessions', { email })).data);
    },
  });
  const error = accounts.error ?? signIn.error;

  return (
    <Field label="Demo accounts" error={error ? getErrorMessage(error) : undefined}>
      <Box isRow isWrapping gap="sm">
        {accounts.data?.map((account) => (
          <Chip
            key={account.id}
            role="button"
            label={t(`profile.roles.${account.role}`)}
            onPress={() => signIn.mutate(account.email)}
          />
        ))}
      </Box>
    </Field>
  );
}
