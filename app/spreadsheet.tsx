export { SpreadsheetScreen as default } from "@/src/features/spreadsheet/screens/SpreadsheetScreen";
