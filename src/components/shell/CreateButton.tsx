import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/ui/Box';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/core/theme';
import { type Flags, useFlags } from '@/domains/campus/queries';
import { hasConsoleAccess, type Role, useUser } from '@/domains/session/store';
import { radius, size, spacing, type Tone } from '@/tokens';

interface CreateAction {
  labelKey: 'plan' | 'deadline' | 'report' | 'event' | 'message';
  icon: LucideIcon;
  tone: Tone;
  href: Href;
  isAvailable(flags: Flags, role: Role): boolean;
}

const CREATE_ACTIONS: CreateAction[] = [
  {
    labelKey: 'plan',
    icon: CalendarPlus,
    tone: 'blue',
    href: '/schedule-items/new',
    isAvailable: (flags) => flags.schedule,
  },
  {
    labelKey: 'deadline',
    icon: AlarmClock,
    tone: 'red',
    href: '/schedule-items/new?isDeadline=true',
    isAvailable: (flags) => flags.schedule,
  },
  {
    labelKey: 'report',
    icon: NotebookPen,
    tone: 'violet',
    href: '/my-reports/new',
    isAvailable: (flags, role) => flags.reports && role === 'offer_holder',
  },
  {
    labelKey: 'event',
    icon: Megaphone,
    tone: 'green',
    href: '/console/events/new',
    isAvailable: (flags, role) => flags.events && hasConsoleAccess(role),
  },
  {
    labelKey: 'message',
    icon: MessageSquarePlus,
    tone: 'amber',
    href: '/console/messages/new',
    isAvailable: (flags, role) => flags.advisorMessages && hasConsoleAccess(role),
  },
];

/** The raised centre button of the tab bar, and its sheet. */
export function CreateButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const flags = useFlags();
  const { role } = useUser();
  const [isOpen, setIsOpen] = useState(false);
  const actions = CREATE_ACTIONS.filter((action) => action.isAvailable(flags, role));
  if (actions.length === 0) return null;

  function startAction(action: CreateAction) {
    setIsOpen(false);
    router.push(action.href);
  }

  return (
    <>
      <Touchable
        aria-label={t('common.create.title')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon icon={Plus} color="onAccent" size={size.largeIcon} />
      </Touchable>
      <Sheet title={t('common.create.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Box isRow isWrapping gap="sm" align="stretch">
          {actions.map((action) => (
            <Touchable
              key={action.labelKey}
              onPress={() => startAction(action)}
              style={styles.action}
            >
              <IconTile icon={action.icon} tone={action.tone} />
              <Text variant="captionStrong" isCentered>
                {t(`common.create.${action.labelKey}`)}
              </Text>
            </Touchable>
          ))}
        </Box>
      </Sheet>
    </>
  );
}

const BUTTON_DIAMETER = 60;

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: BUTTON_DIAMETER,
    height: BUTTON_DIAMETER,
    marginTop: -spacing.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  action: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
}));
