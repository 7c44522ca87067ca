import { pressControls, type GalleryState } from "../galleryState";

export const CALENDAR_STATES: GalleryState[] = [
  { name: "calendar-typical", route: "/calendar" },
  { name: "calendar-empty", route: "/calendar", options: { sample: "empty" } },
  { name: "calendar-needs-review", route: "/calendar", options: { sample: "needs-review" } },
  { name: "calendar-other-month", route: "/calendar", prepare: pressControls("Previous month") },
  {
    name: "calendar-unlogged-workday",
    route: "/calendar",
    prepare: pressControls("Tuesday, March 9", "Delete", "Delete"),
  },
  { name: "calendar-filipino", route: "/calendar", options: { language: "fil" } },
  { name: "month-typical", route: "/month/2027-03" },
  { name: "month-empty", route: "/month/2027-05" },
  {
    name: "month-needs-review",
    route: "/month/2027-03",
    options: { sample: "needs-review", now: "2027-03-04T09:00" },
  },
  { name: "logs-typical", route: "/logs" },
  { name: "logs-needs-review", route: "/logs", options: { sample: "needs-review" } },
  {
    name: "logs-filtered",
    route: "/logs",
    options: { sample: "large" },
    prepare: pressControls(["Holiday", "checkbox"]),
  },
  {
    name: "logs-no-results",
    route: "/logs",
    options: { sample: "large", entryCount: 2 },
    prepare: pressControls(["Absent", "checkbox"]),
  },
  { name: "logs-empty", route: "/logs", options: { sample: "empty" } },
];
