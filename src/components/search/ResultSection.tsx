import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';

import { ResultRow } from './ResultRow';
import type { ResultGroup } from './resultGroups';

const COLLAPSED_ROW_COUNT = 3;

interface ResultSectionProps {
  group: ResultGroup;
  terms: string[];
  /** False when no other group competes for the screen. */
  isCollapsible: boolean;
  onOpen(): void;
}

export function ResultSection({ group, isCollapsible, ...rowProps }: ResultSectionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, results } = group;
  const visibleResults =
    isCollapsible && !isExpanded ? results.slice(0, COLLAPSED_ROW_COUNT) : results;
  const hiddenCount = results.length - visibleResults.length;
  const isTruncated = results.length === FIELD_LIMITS.SearchResults[name].maxItems;

  return (
    <View>
      <SectionLabel
        title={t(`search.groups.${name}`)}
        detail={t(isTruncated ? 'search.topCount' : 'search.resultCount', {
          count: results.length,
        })}
      />
      <RowGroup>
        {visibleResults.map((result) => (
          <ResultRow key={result.id} result={result} {...rowProps} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label={t('search.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </View>
  );
}
