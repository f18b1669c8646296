import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignOutSheet } from '@/components/signIn/SignOutSheet';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { FormLayout } from '@/components/ui/FormLayout';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/core/dependencies';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { getProfileValues, profileFormSchema } from '@/domains/profile/form';
import { updateProfile } from '@/domains/profile/queries';
import type { User } from '@/domains/session/store';
import { spacing } from '@/tokens';

import { ProfileFields } from './ProfileFields';

export function ProfileSetupForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const device = useDevice();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: getProfileValues(user),
  });
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form);

  return (
    <FormLayout
      isSubmitting={isSubmitting}
      errorMessage={errorMessage}
      footer={
        <Button
          label={t('profile.finishSetup')}
          isLoading={isSubmitting}
          onPress={() => submit((values) => updateProfile(device, values))}
        />
      }
    >
      <Box gap="xs" style={styles.heading}>
        <Text variant="caption" color="mutedText">
          {user.email}
        </Text>
        <Text role="heading" variant="display">
          {t('profile.setupTitle')}
        </Text>
        <Text color="mutedText">{t('profile.setupMessage')}</Text>
      </Box>
      <FormProvider {...form}>
        <ProfileFields role={user.role} />
      </FormProvider>
      <Button
        variant="link"
        label={t('signIn.signOut.action')}
        onPress={() => setIsSigningOut(true)}
      />
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.lg } });
