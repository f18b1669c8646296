import * as Clipboard from 'expo-clipboard';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { openExternalUrl, openTrustedUrl } from '@/core/links';
import { showToast } from '@/core/toast';
import { revokeCalendarSubscription } from '@/domains/calendar/queries';
import { getGoogleCalendarUrl, getWebcalUrl } from '@/domains/calendar/urls';

export function CalendarSubscriptionActions({ url }: { url: string }) {
  const { t } = useTranslation();
  const [isRevoking, setIsRevoking] = useState(false);
  const externalLinkIcon = <Icon icon={ExternalLink} color="mutedText" />;

  async function copyUrl() {
    const isCopied = await Clipboard.setStringAsync(url).catch(() => false);
    showToast(t(isCopied ? 'settings.calendar.copied' : 'settings.calendar.copyFailed'));
  }

  return (
    <>
      <Banner
        tone="blue"
        icon={Lock}
        title={t('settings.calendar.secret.title')}
        message={t('settings.calendar.secret.message')}
      />
      <RowGroup>
        {Platform.OS === 'ios' && (
          <ListRow
            title={t('settings.calendar.addToApple')}
            leading={<IconTile icon={CalendarPlus} tone="violet" />}
            trailing={externalLinkIcon}
            onPress={() => openTrustedUrl(getWebcalUrl(url))}
          />
        )}
        <ListRow
          title={t('settings.calendar.addToGoogle')}
          leading={<IconTile icon={CalendarPlus} tone="blue" />}
          trailing={externalLinkIcon}
          onPress={() => openExternalUrl(getGoogleCalendarUrl(url))}
        />
        <ListRow
          title={t('settings.calendar.copy')}
          subtitle={t('settings.calendar.copyHint')}
          leading={<IconTile icon={Copy} tone="green" />}
          trailing={null}
          onPress={copyUrl}
        />
      </RowGroup>
      <Text variant="caption" color="mutedText">
        {t('settings.calendar.delay')}
      </Text>
      <RowGroup>
        <ListRow
          title={t('settings.calendar.revoke.action')}
          titleColor="red"
          leading={<IconTile icon={Link2Off} tone="red" />}
          trailing={null}
          onPress={() => setIsRevoking(true)}
        />
      </RowGroup>
      <ConfirmSheet
        title={t('settings.calendar.revoke.title')}
        message={t('settings.calendar.revoke.message')}
        confirmLabel={t('settings.calendar.revoke.confirm')}
        isOpen={isRevoking}
        onConfirm={revokeCalendarSubscription}
        onClose={() => setIsRevoking(false)}
      />
    </>
  );
}
