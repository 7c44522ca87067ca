export { RestoreScreen as default } from "@/src/features/backup/screens/RestoreScreen";
