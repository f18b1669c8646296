import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReportView } from '@/components/reports/ReportView';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useIsOffline } from '@/core/connectivity';
import { goBack } from '@/core/navigation';
import { showToast } from '@/core/toast';
import { type Decision, sendDecision } from '@/domains/reports/review';
import type { QueuedReport } from '@/domains/reports/types';

import { RejectSheet } from './RejectSheet';

interface ReportReviewProps {
  /** The version on screen. */
  report: QueuedReport;
  /** The version in the queue; undefined once the report has left it. */
  latestReport: QueuedReport | undefined;
  onShowLatest(): void;
}

export function ReportReview({ report, latestReport, onShowLatest }: ReportReviewProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [requestedSheet, setRequestedSheet] = useState<Decision['type'] | null>(null);
  const [isDecided, setIsDecided] = useState(false);
  // A report that has left the queue takes no decision.
  const openSheet = latestReport ? requestedSheet : null;
  const closeSheet = () => setRequestedSheet(null);

  async function decideReport(decision: Decision) {
    const result = await sendDecision(report, decision);
    closeSheet();
    if (result === 'outdated') return;
    setIsDecided(true);
    showToast(t(`reports.review.${decision.type}.done`));
    goBack();
  }

  function renderFooter() {
    if (!latestReport && !isDecided) return <Banner title={t('reports.review.leftQueue')} />;
    if (latestReport && latestReport.version !== report.version) {
      const action = { label: t('reports.review.showLatest'), onPress: onShowLatest };
      return <Banner title={t('reports.review.changed')} action={action} />;
    }
    return (
      <Box isRow isWrapping gap="sm">
        <Button
          variant="secondary"
          label={t('reports.review.reject.label')}
          isDisabled={isOffline || isDecided}
          onPress={() => setRequestedSheet('reject')}
          style={styles.button}
        />
        <Button
          icon={Check}
          label={t('reports.review.approve.label')}
          isDisabled={isOffline || isDecided}
          onPress={() => setRequestedSheet('approve')}
          style={styles.button}
        />
      </Box>
    );
  }

  return (
    <>
      <DetailScreen key={report.version} title={t('reports.review.title')} footer={renderFooter()}>
        <OfflineBanner message={t('reports.review.needsConnection')} />
        <ReportView report={report} />
      </DetailScreen>
      <ConfirmSheet
        variant="primary"
        title={t('reports.review.approve.title')}
        message={t('reports.review.approve.message')}
        confirmLabel={t('reports.review.approve.confirm')}
        isOpen={openSheet === 'approve'}
        onConfirm={() => decideReport({ type: 'approve' })}
        onClose={closeSheet}
      />
      <RejectSheet
        isOpen={openSheet === 'reject'}
        isReasonObsolete={!latestReport || openSheet === 'approve'}
        onReject={(reason) => decideReport({ type: 'reject', reason })}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
