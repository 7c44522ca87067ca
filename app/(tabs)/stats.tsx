export { StatsScreen as default } from "@/src/features/stats/screens/StatsScreen";
