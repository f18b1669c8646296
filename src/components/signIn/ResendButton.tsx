import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { getErrorMessage } from '@/core/api/errors';
import { useNow } from '@/core/clock';
import { showToast } from '@/core/toast';
import { requestSignInLink } from '@/domains/session/signIn';

// An address gets 5 mails an hour, so repeated taps must not use them up.
const COOLDOWN_SECONDS = 30;

export function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = COOLDOWN_SECONDS - Math.floor((now - sentAt) / 1000);
  const resend = useMutation({
    mutationFn: () => requestSignInLink(email),
    onSuccess() {
      setSentAt(now);
      showToast(t('signIn.resent'));
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });

  return (
    <Button
      variant="link"
      label={
        remainingSeconds > 0
          ? t('signIn.resendIn', { seconds: remainingSeconds })
          : t('signIn.resend')
      }
      isDisabled={remainingSeconds > 0}
      isLoading={resend.isPending}
      onPress={resend.mutate}
    />
  );
}
