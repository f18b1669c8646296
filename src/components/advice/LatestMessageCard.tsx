import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/core/dates';
import { joinDetails } from '@/core/text';
import { getMessageDate } from '@/domains/advice/dates';
import type { AdvisorMessage } from '@/domains/advice/types';

import { Byline } from './Byline';
import { TOPIC_STYLES } from './topicStyles';

export function LatestMessageCard({ message }: { message: AdvisorMessage }) {
  const { t } = useTranslation();
  const { id, title, topic, excerpt, isRead, authorName, readingMinutes } = message;
  return (
    <Touchable onPress={() => router.push(`/advice/${id}`)}>
      <Card>
        <Box isRow isWrapping gap="sm" justify="space-between">
          <Badge
            label={joinDetails(!isRead && t('advice.new'), t(`advice.topics.${topic}`))}
            tone={TOPIC_STYLES[topic].tone}
          />
          <Text variant="caption" color="mutedText">
            {t('advice.readingTime', { minutes: readingMinutes })}
          </Text>
        </Box>
        <Box gap="sm">
          <Text variant="title" numberOfLines={4}>
            {title}
          </Text>
          {!!excerpt && (
            <Text color="mutedText" numberOfLines={3}>
              {excerpt}
            </Text>
          )}
        </Box>
        <Byline
          authorName={authorName}
          dateText={formatDate(getMessageDate(message), 'monthAndDay')}
        />
      </Card>
    </Touchable>
  );
}
