export { ScheduleScreen as default } from "@/src/features/settings/screens/ScheduleScreen";
