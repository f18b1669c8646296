import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/core/dates';
import { joinDetails } from '@/core/text';
import { useArticles } from '@/domains/articles/queries';
import { useFlags } from '@/domains/campus/queries';
import { radius, spacing } from '@/tokens';

function LatestArticleCard() {
  const { t } = useTranslation();
  const article = useArticles().data?.[0];
  if (!article) return null;
  return (
    <Touchable onPress={() => router.push('/news')}>
      <Card style={styles.card}>
        <Icon icon={Newspaper} color="green" />
        <Box isFlexible>
          <Text variant="label" color="green" numberOfLines={1}>
            {joinDetails(t('articles.title'), formatDate(article.publishedAt, 'monthAndDay'))}
          </Text>
          <Text variant="captionStrong" numberOfLines={1}>
            {article.title}
          </Text>
        </Box>
        <Icon icon={ChevronRight} color="mutedText" />
      </Card>
    </Touchable>
  );
}

/** One row high, so that events stay on the first screen. Requests nothing while the flag is off. */
export function NewsCard() {
  return useFlags().articles ? <LatestArticleCard /> : null;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
});
