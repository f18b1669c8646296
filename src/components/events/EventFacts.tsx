import Calendar from 'lucide-react-native/icons/calendar';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/core/dates';
import { openExternalUrl } from '@/core/links';
import { formatEventTime, getFirstDay } from '@/domains/events/format';
import type { CampusEvent } from '@/domains/events/types';

interface EventFactsProps {
  event: CampusEvent;
  /** When the next reminder for the event fires, if one is scheduled. */
  reminderAt: number | undefined;
}

export function EventFacts({ event, reminderAt }: EventFactsProps) {
  const { t } = useTranslation();

  const links = [
    { url: event.onlineUrl, icon: Video, title: t('events.detail.joinOnline') },
    { url: event.sourceUrl, icon: Globe, title: t('events.detail.source') },
  ];
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Calendar} />}
        title={formatDate(getFirstDay(event), 'longDay')}
        subtitle={formatEventTime(event)}
      >
        {reminderAt !== undefined && (
          <Text variant="caption" color="blue">
            {t('events.detail.reminder', { time: formatDate(reminderAt, 'dayAndTime') })}
          </Text>
        )}
      </ListRow>
      {!!event.venue && <ListRow leading={<IconTile icon={MapPin} />} title={event.venue} />}
      {links.map(
        ({ url, icon, title }) =>
          url && (
            <ListRow
              key={title}
              leading={<IconTile icon={icon} tone="blue" />}
              title={title}
              subtitle={new URL(url).host}
              trailing={<Icon icon={ExternalLink} color="mutedText" />}
              onPress={() => openExternalUrl(url)}
            />
          ),
      )}
    </RowGroup>
  );
}
