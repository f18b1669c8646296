import Building2 from 'lucide-react-native/icons/building-2';
import moment from 'moment';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STEP_KIND_STYLES } from '@/components/stepKinds/styles';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionList } from '@/components/ui/SectionList';
import { Text } from '@/components/ui/Text';
import { formatDate, formatDaysAhead } from '@/core/dates';
import { groupIntoSections } from '@/core/sections';
import { joinDetails } from '@/core/text';
import type { AgendaEntry, ItemEntry } from '@/domains/schedule/agenda';
import { type CompanyProgress, listCompanyProgress } from '@/domains/schedule/companies';
import { isOverdue } from '@/domains/schedule/deadlines';
import { useSavedItemsQuery } from '@/domains/schedule/queries';
import { spacing } from '@/tokens';

import { EntryRow } from './EntryRow';

// A step that is further from today shows its year in place of its time.
const NEAR_MONTH_COUNT = 6;

interface CompanyListProps {
  entries: AgendaEntry[];
  onAdd(): void;
  header: ReactElement;
  now: number;
}

function CompanyLabel({ company, now }: { company: CompanyProgress; now: number }) {
  const { t } = useTranslation();
  const { name, isStarted, stageReached, nextStep } = company;
  const nextStepText = nextStep
    ? joinDetails(
        t('schedule.companies.nextStep', { title: nextStep.title }),
        isOverdue(nextStep, now) ? t('schedule.overdue') : formatDaysAhead(nextStep.startsAt, now),
      )
    : t('schedule.companies.noNextStep');
  return (
    <Box gap="xxs" style={styles.label}>
      <Box isRow isWrapping gap="xs" justify="space-between">
        <Text role="heading" variant="heading" style={styles.name}>
          {name}
        </Text>
        {stageReached ? (
          <Badge
            label={t('schedule.companies.reached', {
              stage: t(`common.stepKinds.${stageReached}`),
            })}
            tone={stageReached === 'offer' ? 'green' : 'blue'}
          />
        ) : (
          <Badge label={t(`schedule.companies.${isStarted ? 'started' : 'notStarted'}`)} />
        )}
      </Box>
      <Text variant="caption" color="mutedText" numberOfLines={2}>
        {nextStepText}
      </Text>
    </Box>
  );
}

function StepRow({ step, isNext, now }: { step: ItemEntry; isNext: boolean; now: number }) {
  const { t } = useTranslation();
  const { item, event, startsAt, firstDay } = step;
  const hasTime =
    !event?.allDay && Math.abs(moment(startsAt).diff(now, 'months')) < NEAR_MONTH_COUNT;
  const time = hasTime ? formatDate(startsAt, 'dayAndTime') : formatDate(firstDay, 'date');
  return (
    <EntryRow
      entry={step}
      now={now}
      leading={<IconTile {...STEP_KIND_STYLES[item.kind]} />}
      subtitle={item.isDeadline ? t('schedule.dueAt', { time }) : time}
      badge={isNext && { label: t('schedule.companies.next'), tone: 'blue' }}
    />
  );
}

export function CompanyList({ entries, onAdd, header, now }: CompanyListProps) {
  const { t } = useTranslation();
  const itemsQuery = useSavedItemsQuery();
  const { sections, companyByName } = useMemo(() => {
    const companies = listCompanyProgress(entries, now);
    const rows = companies.flatMap((company) => company.steps.map((step) => ({ company, step })));
    return {
      sections: groupIntoSections(rows, (row) => row.company.name),
      companyByName: new Map(companies.map((company) => [company.name, company])),
    };
  }, [entries, now]);

  return (
    <SectionList
      data={sections}
      getRowKey={({ step }) => step.key}
      renderHeader={({ key: name }) => (
        <CompanyLabel company={companyByName.get(name) as CompanyProgress} now={now} />
      )}
      renderRow={({ company, step }) => (
        <StepRow step={step} isNext={step === company.nextStep} now={now} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        itemsQuery.data ? (
          <EmptyState
            icon={Building2}
            title={t('schedule.companies.empty.title')}
            message={t('schedule.companies.empty.message')}
            action={{ label: t('common.create.plan'), onPress: onAdd }}
          />
        ) : (
          <QueryFallback query={itemsQuery} shape="list" />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.gutter, paddingBottom: spacing.sm },
  name: { flexShrink: 1 },
});
