export { DayEditorScreen as default } from "@/src/features/day/screens/DayEditorScreen";
