import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { RosterGroup } from '@/domains/roster/entries';

export function NoEntries({ scope }: { scope: RosterGroup | 'search' | 'draft' }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={scope === 'search' ? SearchX : Users}
      tone="neutral"
      title={t(`roster.empty.${scope}.title`)}
      message={t(`roster.empty.${scope}.message`)}
    />
  );
}
