export { SeveralDaysScreen as default } from "@/src/features/day/screens/SeveralDaysScreen";
