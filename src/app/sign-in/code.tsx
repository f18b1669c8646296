import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ResendButton } from '@/components/signIn/ResendButton';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { FormLayout } from '@/components/ui/FormLayout';
import { StatusMark } from '@/components/ui/StatusMark';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { useDevice } from '@/core/dependencies';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { codeFormSchema, verifySignIn } from '@/domains/session/signIn';
import { spacing, typography } from '@/tokens';

export default function SignInCodeScreen() {
  const { t } = useTranslation();
  const device = useDevice();
  const { email } = useLocalSearchParams<{ email: string }>();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, {
    fieldByErrorCode: { invalid_credential: 'code' },
  });

  function verifyCode() {
    void submit(({ code }) => verifySignIn(device, { email, code }));
  }

  return (
    <FormLayout
      header={<TopBar />}
      isSubmitting={isSubmitting}
      errorMessage={errorMessage}
      footer={
        <>
          <Button label={t('signIn.submitCode')} isLoading={isSubmitting} onPress={verifyCode} />
          <ResendButton email={email} />
        </>
      }
    >
      <StatusMark icon={MailOpen} tone="blue" />
      <Box gap="sm">
        <Text role="heading" variant="display">
          {t('signIn.checkMail')}
        </Text>
        <Text variant="lead" color="mutedText">
          {t('signIn.sentTo', { email })}
        </Text>
      </Box>
      <FormProvider {...form}>
        <TextField
          name="code"
          label={t('signIn.code')}
          hint={t('signIn.codeHint')}
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={verifyCode}
          style={styles.code}
        />
      </FormProvider>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.monoLarge, letterSpacing: spacing.xs },
});
