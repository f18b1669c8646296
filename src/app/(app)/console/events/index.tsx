import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConsoleEventList } from '@/components/staffEvents/ConsoleEventList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TopBar } from '@/components/ui/TopBar';
import { EVENT_GROUPS } from '@/domains/staffEvents/queries';
import { spacing } from '@/tokens';

export default function ConsoleEventsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ group?: string }>();
  const group = EVENT_GROUPS.find((candidate) => candidate === params.group) ?? 'upcoming';

  return (
    <Screen>
      <TopBar
        title={t('staffEvents.list.title')}
        actions={
          <IconButton
            icon={Plus}
            label={t('common.create.event')}
            onPress={() => router.push('/console/events/new')}
          />
        }
      />
      <View style={[screenStyles.gutter, styles.groups]}>
        <SegmentedControl
          options={EVENT_GROUPS.map((value) => ({
            value,
            label: t(`staffEvents.list.groups.${value}`),
          }))}
          value={group}
          onChange={(value) => router.setParams({ group: value })}
        />
      </View>
      <ConsoleEventList key={group} group={group} />
    </Screen>
  );
}

const styles = StyleSheet.create({ groups: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
