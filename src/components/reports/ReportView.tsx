import Quote from 'lucide-react-native/icons/quote';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ReportContent } from '@/domains/reports/types';
import { size } from '@/tokens';

import { StepTimeline } from './StepTimeline';
import { INDUSTRY_STYLES } from './industryStyles';

/** The reader's view of a report, which the writer's preview and the review screen also show. */
export function ReportView({ report }: { report: ReportContent }) {
  const { t } = useTranslation();
  const { industry, gradYear, companyCategory, steps, message } = report;
  return (
    <Box gap="md">
      <Box isRow isWrapping gap="sm">
        {industry && (
          <Badge
            label={t(`reports.industries.${industry}`)}
            tone={INDUSTRY_STYLES[industry].tone}
          />
        )}
        {gradYear !== null && <Badge label={t('profile.gradYearOption', { year: gradYear })} />}
      </Box>
      <Text role="heading" variant="title">
        {companyCategory || t('reports.untitled')}
      </Text>
      {steps.length > 0 && <StepTimeline steps={steps} />}
      {!!message && (
        <Card isPrimary>
          <Box isRow gap="sm">
            <Icon icon={Quote} color="onAccent" size={size.smallIcon} />
            <Box isFlexible>
              <Text role="heading" variant="label" color="onAccent">
                {t('reports.messageHeading')}
              </Text>
            </Box>
          </Box>
          <Text variant="lead" color="onAccent" selectable>
            {message}
          </Text>
        </Card>
      )}
    </Box>
  );
}
