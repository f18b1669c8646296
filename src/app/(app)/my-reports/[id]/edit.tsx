import { OwnReportLoader } from '@/components/reportWriter/OwnReportLoader';
import { ReportEditor } from '@/components/reportWriter/ReportEditor';

export default function EditReportScreen() {
  return <OwnReportLoader>{(report) => <ReportEditor report={report} />}</OwnReportLoader>;
}
