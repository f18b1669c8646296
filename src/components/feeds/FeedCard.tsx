import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Rss from 'lucide-react-native/icons/rss';
import { useTranslation } from 'react-i18next';

import { HOST_TONES } from '@/components/events/hostTones';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/core/api/errors';
import { useIsOffline } from '@/core/connectivity';
import { showToast } from '@/core/toast';
import { type Feed, refreshFeed } from '@/domains/feeds/queries';

import { ImportResultSummary } from './ImportResultSummary';

export function FeedCard({ feed }: { feed: Feed }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const refresh = useMutation({
    mutationFn: () => refreshFeed(feed.id),
    onError: (error) => showToast(getErrorMessage(error)),
  });
  const isRefreshing = refresh.isPending || feed.isRefreshing;

  return (
    <Card>
      <Box isRow gap="md">
        <IconTile icon={Rss} tone={HOST_TONES[feed.hostBody]} />
        <Box isFlexible gap="xxs">
          <Text role="heading" variant="bodyStrong" numberOfLines={2}>
            {feed.title || t(`events.hosts.${feed.hostBody}`)}
          </Text>
          <Text variant="caption" color="mutedText" numberOfLines={1} ellipsizeMode="middle">
            {feed.url}
          </Text>
        </Box>
      </Box>
      {feed.lastResult ? (
        <ImportResultSummary result={feed.lastResult} />
      ) : (
        <Text color="mutedText">{t('staff.feeds.neverChecked')}</Text>
      )}
      <Button
        variant="tinted"
        icon={RefreshCw}
        label={t(isRefreshing ? 'staff.feeds.refreshing' : 'staff.feeds.refresh')}
        isDisabled={isOffline}
        isLoading={isRefreshing}
        onPress={refresh.mutate}
      />
    </Card>
  );
}
