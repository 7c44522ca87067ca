import type { spreadsheet as english } from "../en/spreadsheet";

export const spreadsheet: typeof english = {
  title: "Spreadsheet",
};
