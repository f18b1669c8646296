import Rss from 'lucide-react-native/icons/rss';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/ui/Box';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Feed } from '@/domains/feeds/queries';

import { FeedCard } from './FeedCard';

export function FeedList({ feeds }: { feeds: Feed[] }) {
  const { t } = useTranslation();
  if (feeds.length === 0) {
    return (
      <EmptyState
        icon={Rss}
        title={t('staff.feeds.empty.title')}
        message={t('staff.feeds.empty.message')}
      />
    );
  }
  return (
    <>
      <SectionLabel title={t('staff.feeds.listTitle')} detail={t('staff.feeds.interval')} />
      <Box gap="md">
        {feeds.map((feed) => (
          <FeedCard key={feed.id} feed={feed} />
        ))}
      </Box>
    </>
  );
}
