import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useDevice } from '@/core/dependencies';
import type { CampusEvent } from '@/domains/events/types';
import { requestPermissionOnce } from '@/domains/notifications/permission';
import { addLinkedItem } from '@/domains/schedule/actions';
import { useScheduleItems } from '@/domains/schedule/queries';

interface AddToScheduleButtonProps {
  event: CampusEvent;
  isIconOnly: boolean;
}

/** Links a new item to `event`, or opens the item that is already linked to it. */
export function AddToScheduleButton({ event, isIconOnly }: AddToScheduleButtonProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const linkedItem = useScheduleItems().find((item) => item.eventId === event.id);

  function addEvent() {
    device.haptics.playSelection();
    void addLinkedItem(event);
    void requestPermissionOnce(device.notifications);
  }

  return (
    <Button
      variant={linkedItem ? 'tinted' : 'secondary'}
      icon={linkedItem ? CalendarCheck : CalendarPlus}
      label={t(linkedItem ? 'schedule.eventAdded' : 'schedule.addEvent')}
      onPress={linkedItem ? () => router.push(`/schedule-items/${linkedItem.id}`) : addEvent}
      isIconOnly={isIconOnly}
      style={!isIconOnly && styles.labelled}
    />
  );
}

const styles = StyleSheet.create({ labelled: { flexGrow: 1 } });
