import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TAB_ROLE, Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, useIsCompact } from '@/core/theme';
import { radius, size, spacing } from '@/tokens';

import { CreateButton } from './CreateButton';

interface TabDefinition {
  labelKey: 'events' | 'schedule' | 'reports' | 'advice' | 'staff';
  icon: LucideIcon;
}

const TAB_BY_ROUTE_NAME: Record<string, TabDefinition> = {
  index: { labelKey: 'events', icon: CalendarSearch },
  schedule: { labelKey: 'schedule', icon: CalendarCheck },
  reports: { labelKey: 'reports', icon: Route },
  advice: { labelKey: 'advice', icon: MessageSquareText },
  staff: { labelKey: 'staff', icon: ClipboardList },
};

function TabButton(props: TabDefinition & { isSelected: boolean; onPress(): void }) {
  const { labelKey, icon, isSelected, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'blue' : 'mutedText';
  return (
    <Touchable role={TAB_ROLE} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon icon={icon} color={color} />
      </View>
      <Text
        variant={useIsCompact() ? 'compactTab' : 'tab'}
        adjustsFontSizeToFit
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {t(`common.tabs.${labelKey}`)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function selectTab({ key, name }: { key: string; name: string }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  const tabs = state.routes.flatMap((route, index) => {
    const tab = TAB_BY_ROUTE_NAME[route.name];
    const isSelected = index === state.index;
    return tab
      ? [
          <TabButton
            key={route.key}
            {...tab}
            isSelected={isSelected}
            onPress={() => selectTab(route)}
          />,
        ]
      : [];
  });
  if (tabs.length === 0) return null;

  const middleIndex = Math.floor(tabs.length / 2);
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {tabs.slice(0, middleIndex)}
      {tabs.length % 2 === 0 && <CreateButton />}
      {tabs.slice(middleIndex)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, flexBasis: size.control, alignItems: 'center', gap: spacing.xxs },
  pill: {
    width: size.control,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.tones.blue.tint },
}));
