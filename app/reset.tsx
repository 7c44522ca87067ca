export { ResetScreen as default } from "@/src/features/backup/screens/ResetScreen";
