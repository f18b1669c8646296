import { router } from 'expo-router';
import Rss from 'lucide-react-native/icons/rss';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFeedOverview } from '@/domains/feeds/queries';

function FeedAlerts() {
  const { t } = useTranslation();
  const { feeds = [], missingEvents = [] } = useFeedOverview().data ?? {};
  const hasFailedFeed = feeds.some((feed) => feed.lastResult?.outcome === 'failed');
  if (!hasFailedFeed && missingEvents.length === 0) return null;
  return (
    <Box isRow isWrapping gap="xs">
      {missingEvents.length > 0 && (
        <Badge
          tone="amber"
          label={t('staff.feeds.decisionCount', { count: missingEvents.length })}
        />
      )}
      {hasFailedFeed && <Badge tone="red" label={t('staff.feeds.statuses.failed')} />}
    </Box>
  );
}

/** The screens that only the staff role may open. */
export function AdministrationLinks() {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('staff.home.administration')} />
      <RowGroup>
        <ListRow
          title={t('staff.members.title')}
          subtitle={t('staff.members.hint')}
          leading={<IconTile icon={Users} tone="violet" />}
          onPress={() => router.push('/console/members')}
        />
        <ListRow
          title={t('staff.features.title')}
          subtitle={t('staff.features.hint')}
          leading={<IconTile icon={ToggleRight} tone="cyan" />}
          onPress={() => router.push('/console/features')}
        />
        <ListRow
          title={t('staff.feeds.title')}
          subtitle={t('staff.feeds.hint')}
          leading={<IconTile icon={Rss} tone="amber" />}
          onPress={() => router.push('/console/feeds')}
        >
          <FeedAlerts />
        </ListRow>
      </RowGroup>
    </>
  );
}
