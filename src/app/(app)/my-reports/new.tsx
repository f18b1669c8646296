import { ReportEditor } from '@/components/reportWriter/ReportEditor';

export default function NewReportScreen() {
  return <ReportEditor report={null} />;
}
