export const calendar = {
  goToToday: "Go to today",
  summary: "Summary",
  monthSummary: "Month summary",
  total: "total",
  daysWorked_one: "day worked",
  daysWorked_other: "days worked",
  daysOff_one: "day off",
  daysOff_other: "days off",
  unlogged_one: "{{count}} workday not logged",
  unlogged_other: "{{count}} workdays not logged",
};
