import { OwnReportDetail } from '@/components/reportWriter/OwnReportDetail';
import { OwnReportLoader } from '@/components/reportWriter/OwnReportLoader';

export default function OwnReportScreen() {
  return <OwnReportLoader>{(report) => <OwnReportDetail report={report} />}</OwnReportLoader>;
}
