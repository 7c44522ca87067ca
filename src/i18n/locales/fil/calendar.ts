import type { calendar as english } from "../en/calendar";

export const calendar: typeof english = {
  goToToday: "Pumunta sa ngayon",
  summary: "Buod",
  monthSummary: "Buod ng buwan",
  total: "kabuuan",
  daysWorked_one: "araw na pasok",
  daysWorked_other: "araw na pasok",
  daysOff_one: "walang pasok",
  daysOff_other: "walang pasok",
  unlogged_one: "{{count}} araw ng pasok ang walang log",
  unlogged_other: "{{count}} araw ng pasok ang walang log",
};
