import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { HOST_TONES } from '@/components/events/hostTones';
import { Markdown } from '@/components/markdown/Markdown';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/core/dates';
import { openExternalUrl } from '@/core/links';
import type { Article } from '@/domains/articles/queries';

export function ArticleDetail({ article, updatedAt }: { article: Article; updatedAt: number }) {
  const { t } = useTranslation();
  const { title, body, hostBody, publishedAt, sourceUrl } = article;
  return (
    <DetailScreen
      footer={
        !!sourceUrl && (
          <Button
            variant="tinted"
            icon={ExternalLink}
            label={t('articles.openOriginal')}
            onPress={() => openExternalUrl(sourceUrl)}
          />
        )
      }
    >
      <OfflineBanner updatedAt={updatedAt} />
      <Box isRow isWrapping gap="sm">
        <Badge label={t(`events.hosts.${hostBody}`)} tone={HOST_TONES[hostBody]} />
        <Text variant="caption" color="mutedText">
          {formatDate(publishedAt, 'date')}
        </Text>
      </Box>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {body ? <Markdown source={body} /> : <Text color="mutedText">{t('articles.noBody')}</Text>}
    </DetailScreen>
  );
}
