import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/Markdown';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import type { Topic } from '@/domains/advice/types';

import { Byline } from './Byline';
import { TOPIC_STYLES } from './topicStyles';

interface MessageContentProps {
  title: string;
  body: string;
  topic: Topic | undefined;
  authorName: string | null;
  dateText: string;
}

/** A message as students read it; the editor's preview shows the same. */
export function MessageContent({ title, body, topic, ...bylineProps }: MessageContentProps) {
  const { t } = useTranslation();
  return (
    <Box gap="gutter">
      <Box gap="md">
        {topic && (
          <Box isRow>
            <Badge label={t(`advice.topics.${topic}`)} tone={TOPIC_STYLES[topic].tone} />
          </Box>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Byline {...bylineProps} />
      </Box>
      <Markdown source={body} />
    </Box>
  );
}
