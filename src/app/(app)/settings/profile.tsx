import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useIsOffline } from '@/core/connectivity';
import { useDevice } from '@/core/dependencies';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { goBack } from '@/core/navigation';
import { showToast } from '@/core/toast';
import { getProfileValues, profileFormSchema } from '@/domains/profile/form';
import { updateProfile } from '@/domains/profile/queries';
import { useUser } from '@/domains/session/store';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const device = useDevice();
  const user = useUser();
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: getProfileValues(user),
  });
  const { submit, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmission(form, {
    onSaved() {
      showToast(t('profile.saved'));
      goBack();
    },
  });

  return (
    <FormScreen
      title={t('profile.editTitle')}
      hasUnsavedChanges={hasUnsavedChanges}
      isSubmitting={isSubmitting}
      errorMessage={errorMessage}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isOffline}
          isLoading={isSubmitting}
          onPress={() => submit((values) => updateProfile(device, values))}
        />
      }
    >
      <OfflineBanner message={t('settings.needsConnection')} />
      <FormProvider {...form}>
        <ProfileFields role={user.role} />
      </FormProvider>
    </FormScreen>
  );
}
