import { usePreventRemove } from 'expo-router/react-navigation';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { ReportView } from '@/components/reports/ReportView';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useIsOffline } from '@/core/connectivity';
import { useAnnouncement } from '@/core/useAnnouncement';
import type { ReportContent } from '@/domains/reports/types';

interface ReportPreviewProps {
  content: ReportContent;
  isSubmitting: boolean;
  isSaved: boolean;
  errorMessage: string | undefined;
  onSubmit(): void;
  onBack(): void;
}

/** Going back by button, gesture or Android's back returns to the form. */
export function ReportPreview(props: ReportPreviewProps) {
  const { content, isSubmitting, isSaved, errorMessage, onSubmit, onBack } = props;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  usePreventRemove(!isSaved, onBack);
  useAnnouncement(errorMessage);
  return (
    <DetailScreen
      title={t('reports.writer.preview')}
      footer={
        <>
          {!!errorMessage && <Banner tone="red" title={errorMessage} />}
          <Button
            icon={Send}
            label={t('reports.writer.submit')}
            isDisabled={isOffline}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </>
      }
    >
      <OfflineBanner message={t('reports.writer.needsConnection')} />
      <Banner
        tone="blue"
        icon={Eye}
        title={t('reports.writer.previewNotice.title')}
        message={t('reports.writer.previewNotice.message')}
      />
      <ReportView report={content} />
    </DetailScreen>
  );
}
