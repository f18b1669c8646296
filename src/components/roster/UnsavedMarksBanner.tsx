import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { screenStyles } from '@/components/ui/Screen';
import { joinDetails } from '@/core/text';
import type { RosterEntry } from '@/domains/roster/entries';
import { formatEntryName } from '@/domains/roster/format';
import { spacing } from '@/tokens';

// The banner does not scroll, so it must stay short.
const MAX_NAME_COUNT = 3;

interface UnsavedMarksBannerProps {
  entries: RosterEntry[];
  onRetry(): void;
}

export function UnsavedMarksBanner({ entries, onRetry }: UnsavedMarksBannerProps) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  const names = entries.slice(0, MAX_NAME_COUNT).map(formatEntryName);
  return (
    <View style={[screenStyles.gutter, styles.container]}>
      <Banner
        tone="red"
        title={t('roster.unsaved', { count: entries.length })}
        message={joinDetails(...names, entries.length > MAX_NAME_COUNT && '…')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.sm } });
