import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/shell/MessageScreen';
import { getErrorMessage, isOutage } from '@/core/api/errors';
import { useDevice } from '@/core/dependencies';
import { verifySignIn } from '@/domains/session/signIn';
import { useSessionStore } from '@/domains/session/store';

/** The target of the link in the sign-in mail. */
export default function SignInLinkScreen() {
  const { t } = useTranslation();
  const device = useDevice();
  const { token } = useLocalSearchParams<{ token: string }>();
  const { mutate: verifyToken, error } = useMutation({
    mutationFn: (linkToken: string) => verifySignIn(device, { token: linkToken }),
    onError(verificationError) {
      if (isOutage(verificationError)) return;
      useSessionStore.setState({ notice: 'linkExpired' });
      router.dismissTo('/sign-in');
    },
  });

  useEffect(() => verifyToken(token), [token, verifyToken]);

  if (!isOutage(error)) return <MessageScreen icon={KeyRound} title={t('signIn.verifying')} />;
  return (
    <MessageScreen
      icon={CloudOff}
      tone="amber"
      title={t('common.offline.title')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: () => verifyToken(token) }}
    />
  );
}
