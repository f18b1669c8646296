import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Info from 'lucide-react-native/icons/info';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFlags } from '@/domains/campus/queries';

/** The console screens that staff and advisors share, for the features that are enabled. */
export function ContentLinks() {
  const { t } = useTranslation();
  const flags = useFlags();
  if (!flags.events && !flags.reports && !flags.advisorMessages) {
    return <Banner tone="neutral" icon={Info} title={t('staff.home.nothingToManage')} />;
  }
  return (
    <>
      <SectionLabel title={t('staff.home.manage')} />
      <Box gap="md">
        <Box isRow isWrapping gap="sm">
          {flags.events && (
            <Chip
              role="button"
              icon={Plus}
              label={t('common.create.event')}
              onPress={() => router.push('/console/events/new')}
            />
          )}
          {flags.advisorMessages && (
            <Chip
              role="button"
              icon={Plus}
              label={t('common.create.message')}
              onPress={() => router.push('/console/messages/new')}
            />
          )}
        </Box>
        <RowGroup>
          {flags.events && (
            <ListRow
              title={t('staff.home.events.title')}
              subtitle={t('staff.home.events.hint')}
              leading={<IconTile icon={CalendarDays} tone="blue" />}
              onPress={() => router.push('/console/events')}
            />
          )}
          {flags.reports && (
            <ListRow
              title={t('staff.home.reviews.title')}
              subtitle={t('staff.home.reviews.hint')}
              leading={<IconTile icon={ClipboardCheck} tone="amber" />}
              onPress={() => router.push('/console/reviews')}
            />
          )}
          {flags.advisorMessages && (
            <ListRow
              title={t('staff.home.messages.title')}
              subtitle={t('staff.home.messages.hint')}
              leading={<IconTile icon={MessageSquareText} tone="green" />}
              onPress={() => router.push('/console/messages')}
            />
          )}
        </RowGroup>
      </Box>
    </>
  );
}
