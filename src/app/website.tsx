import { useIsFocused } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useDevice } from '@/core/dependencies';
import { openExternalUrl } from '@/core/links';
import { useWebsiteUrl } from '@/domains/campus/queries';

export default function WebsiteScreen() {
  const { t } = useTranslation();
  const { WebView } = useDevice();
  const isFocused = useIsFocused();
  const url = useWebsiteUrl();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  return (
    <Screen>
      <TopBar
        leadingButton="close"
        title={t('common.website.title')}
        actions={
          <>
            {status === 'loading' && <ActivityIndicator aria-label={t('common.loading')} />}
            <IconButton
              icon={ExternalLink}
              label={t('common.website.openInBrowser')}
              onPress={() => openExternalUrl(url)}
            />
          </>
        }
      />
      {status === 'failed' ? (
        <ScrollView contentContainerStyle={screenStyles.listContent}>
          <EmptyState
            icon={CloudOff}
            tone="amber"
            title={t('common.loadFailed')}
            message={t('common.website.failed')}
            action={{ label: t('common.retry'), onPress: () => setStatus('loading') }}
          />
        </ScrollView>
      ) : (
        <WebView
          url={url}
          isFocused={isFocused}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      )}
    </Screen>
  );
}
