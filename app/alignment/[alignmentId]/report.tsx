export { ReportScreen as default } from '@/screens/report/report-screen';
