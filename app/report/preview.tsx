export { PreviewScreen as default } from "@/src/features/report/screens/PreviewScreen";
