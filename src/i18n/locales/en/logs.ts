export const logs = {
  title: "Logs",
  emptyTitle: "No days logged yet",
  emptyMessage: "Every day you save will be listed here.",
  noMatchTitle: "No days of this type",
  noMatchMessage: "None of your saved days match the filter.",
  showAll: "Show all days",
};
