export { MonthSummaryScreen as default } from "@/src/features/calendar/screens/MonthSummaryScreen";
