import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/shell/MessageScreen';
import { Button } from '@/components/ui/Button';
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
      // A link that is opened twice is refused once, possibly after it has signed the user in.
      if (isOutage(verificationError) || useSessionStore.getState().session) return;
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
    >
      <Button
        variant="link"
        label={t('common.website.open')}
        onPress={() => router.push('/website')}
      />
      <Button
        variant="link"
        label={t('signIn.backToSignIn')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </MessageScreen>
  );
}
