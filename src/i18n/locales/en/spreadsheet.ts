export const spreadsheet = {
  title: "Spreadsheet",
};
