export { LogsScreen as default } from "@/src/features/logs/screens/LogsScreen";
