import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HOST_TONES } from '@/components/events/hostTones';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/core/dates';
import type { Article } from '@/domains/articles/queries';
import { spacing } from '@/tokens';

export function ArticleRow({ article }: { article: Article }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.push(`/news/${article.id}`)} style={styles.row}>
      <Text variant="caption" color="mutedText">
        <Text variant="captionStrong" color={HOST_TONES[article.hostBody]}>
          {t(`events.hosts.${article.hostBody}`)}
        </Text>
        {` · ${formatDate(article.publishedAt, 'monthAndDay')}`}
      </Text>
      <Text variant="bodyStrong" numberOfLines={3}>
        {article.title}
      </Text>
      {!!article.excerpt && (
        <Text variant="caption" color="mutedText" numberOfLines={2}>
          {article.excerpt}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs, padding: spacing.lg } });
