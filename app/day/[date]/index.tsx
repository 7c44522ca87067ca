export { DaySummaryScreen as default } from "@/src/features/day/screens/DaySummaryScreen";
