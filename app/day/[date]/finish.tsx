export { FinishDayScreen as default } from "@/src/features/day/screens/FinishDayScreen";
