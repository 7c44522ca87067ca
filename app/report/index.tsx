export { ReportScreen as default } from "@/src/features/report/screens/ReportScreen";
