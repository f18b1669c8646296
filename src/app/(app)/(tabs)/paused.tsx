import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/shell/TabScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useNow } from '@/core/clock';
import { formatDate } from '@/core/dates';

/** Shown when the feature flags hide every tab. */
export default function PausedScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title="Shirube" contextLine={formatDate(useNow(), 'longDay')} updatedAt={0}>
      <ScreenScrollView>
        <EmptyState
          icon={Pause}
          title={t('common.paused.title')}
          message={t('common.paused.message')}
          action={{ label: t('common.website.open'), onPress: () => router.push('/website') }}
        />
      </ScreenScrollView>
    </TabScreen>
  );
}
