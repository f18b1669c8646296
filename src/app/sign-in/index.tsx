import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrandMark } from '@/components/signIn/BrandMark';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { FormLayout } from '@/components/ui/FormLayout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDependencies } from '@/core/dependencies';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { useIsCompact } from '@/core/theme';
import { emailFormSchema, requestSignInLink } from '@/domains/session/signIn';
import { useSessionStore } from '@/domains/session/store';
import { spacing } from '@/tokens';

function openCodeScreen(params: { email: string }) {
  router.push({ pathname: '/sign-in/code', params });
}

export default function SignInScreen() {
  const { t } = useTranslation();
  const { SignInAccessory } = useDependencies();
  const notice = useSessionStore((state) => state.notice);
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, {
    fieldByErrorCode: { domain_not_allowed: 'email' },
  });

  const hasEmail = useWatch({ control: form.control, name: 'email' }) !== '';

  function sendLink() {
    void submit(async ({ email }) => {
      await requestSignInLink(email);
      useSessionStore.setState({ notice: null });
      openCodeScreen({ email });
    });
  }

  return (
    <FormLayout
      isSubmitting={isSubmitting}
      errorMessage={errorMessage}
      footer={
        <>
          <Button label={t('signIn.sendLink')} isLoading={isSubmitting} onPress={sendLink} />
          <Button
            variant="link"
            label={t('common.website.open')}
            onPress={() => router.push('/website')}
          />
        </>
      }
    >
      <Box gap="xl" style={[styles.introduction, useIsCompact() && styles.compactIntroduction]}>
        <BrandMark />
        <Box gap="md">
          <Text role="heading" variant="display">
            {t('signIn.headline')}
          </Text>
          <Text variant="lead" color="mutedText">
            {t('signIn.tagline')}
          </Text>
        </Box>
      </Box>
      {notice && (
        <Banner title={t(`signIn.${notice}.title`)} message={t(`signIn.${notice}.message`)} />
      )}
      <FormProvider {...form}>
        <TextField
          name="email"
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
          icon={Mail}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={sendLink}
        />
      </FormProvider>
      {hasEmail && (
        <Button
          variant="link"
          label={t('signIn.haveCode')}
          onPress={form.handleSubmit(openCodeScreen)}
        />
      )}
      {SignInAccessory && <SignInAccessory />}
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.xxl * 2, paddingBottom: spacing.sm },
  compactIntroduction: { paddingTop: spacing.sm, paddingBottom: 0 },
});
