import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/tokens';

interface BylineProps {
  authorName: string | null;
  dateText: string;
}

export function Byline({ authorName, dateText }: BylineProps) {
  const { t } = useTranslation();
  const name = authorName ?? t('advice.unnamedAuthor');
  return (
    <Box isRow gap="sm">
      <Avatar name={name} tone="green" diameter={spacing.xxl} />
      <Box isFlexible>
        <Text variant="caption" color="mutedText">
          <Text variant="captionStrong">{name}</Text> · {dateText}
        </Text>
      </Box>
    </Box>
  );
}
