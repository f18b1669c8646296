import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { Box } from '@/components/ui/Box';
import { DateTimePrompt } from '@/components/ui/DateTimePrompt';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatDate } from '@/core/dates';
import { parseReminderTime, serializeReminderTime } from '@/domains/profile/reminderTime';
import { usePreferences } from '@/domains/profile/usePreferences';

export function NotificationSection() {
  const { t } = useTranslation();
  const { reminderTime, pushEnabled, isEditable, savePreferences } = usePreferences();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const reminderInstant = parseReminderTime(reminderTime);
  return (
    <>
      <SectionLabel title={t('settings.sections.notifications')} />
      <Box gap="md">
        <PermissionBanner />
        <RowGroup>
          <ListRow
            title={t('settings.reminderTime.title')}
            subtitle={t('settings.reminderTime.value', {
              time: formatDate(reminderInstant, 'time'),
            })}
            leading={<IconTile icon={AlarmClock} tone="amber" />}
            onPress={isEditable ? () => setIsPickingTime(true) : undefined}
          />
          <SwitchRow
            title={t('settings.push.title')}
            subtitle={t(pushEnabled ? 'settings.push.enabled' : 'settings.push.disabled')}
            leading={<IconTile icon={Bell} tone="blue" />}
            value={pushEnabled}
            isDisabled={!isEditable}
            onChange={(value) => savePreferences({ pushEnabled: value })}
          />
        </RowGroup>
      </Box>
      {isPickingTime && (
        <DateTimePrompt
          mode="time"
          label={t('settings.reminderTime.title')}
          initialValue={reminderInstant}
          onConfirm={(value) => savePreferences({ reminderTime: serializeReminderTime(value) })}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
