import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { HorizontalScroller } from '@/components/ui/HorizontalScroller';
import { type Topic, TOPICS } from '@/domains/advice/types';

interface TopicFilterProps {
  topic: Topic | null;
  onChange(topic: Topic | null): void;
}

export function TopicFilter({ topic, onChange }: TopicFilterProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('advice.topic')}>
      <HorizontalScroller>
        {[null, ...TOPICS].map((option) => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={option ? t(`advice.topics.${option}`) : t('advice.allTopics')}
            isSelected={option === topic}
            onPress={() => onChange(option)}
          />
        ))}
      </HorizontalScroller>
    </View>
  );
}
