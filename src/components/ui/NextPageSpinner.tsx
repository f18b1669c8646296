import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '@/tokens';

/** The footer of a paged list. */
export function NextPageSpinner({ isVisible }: { isVisible: boolean }) {
  const { t } = useTranslation();
  if (!isVisible) return null;
  return <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: spacing.lg } });
