import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface NoReportsProps {
  isFiltered: boolean;
  onClearFilter(): void;
}

export function NoReports({ isFiltered, onClearFilter }: NoReportsProps) {
  const { t } = useTranslation();
  const state = isFiltered ? 'noMatch' : 'empty';
  return (
    <EmptyState
      icon={Route}
      title={t(`reports.${state}.title`)}
      message={t(`reports.${state}.message`)}
      action={
        isFiltered ? { label: t('reports.filters.clear'), onPress: onClearFilter } : undefined
      }
    />
  );
}
