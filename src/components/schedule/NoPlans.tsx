import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useFlags } from '@/domains/campus/queries';

export function NoPlans() {
  const { t } = useTranslation();
  const action = useFlags().events
    ? { label: t('schedule.empty.action'), onPress: () => router.navigate('/') }
    : { label: t('common.create.plan'), onPress: () => router.push('/schedule-items/new') };
  return (
    <EmptyState
      icon={CalendarDays}
      title={t('schedule.empty.title')}
      message={t('schedule.empty.message')}
      action={action}
    />
  );
}
