import { pressControls, type GalleryState } from "../galleryState";

const route = "/report";

export const REPORT_STATES: GalleryState[] = [
  { name: "report-typical", route },
  { name: "report-no-logs", route, options: { sample: "empty" } },
  { name: "report-large-numbers", route, options: { sample: "large" } },
  { name: "report-filipino", route, options: { language: "fil" } },
  { name: "report-needs-review", route, options: { sample: "needs-review" } },
  {
    name: "report-blank-profile",
    route,
    options: { sample: "empty" },
    prepare: pressControls("Log today", "Save"),
  },
  { name: "report-month", route, prepare: pressControls(["Form 48", "radio"], ["Month", "radio"]) },
  { name: "report-week", route, prepare: pressControls(["Journal", "radio"], ["Week", "radio"]) },
  { name: "report-custom", route, prepare: pressControls(["Custom", "radio"]) },
  { name: "report-empty-range", route, prepare: pressControls(["Month", "radio"], "Next month") },
  { name: "report-paper-size", route, prepare: pressControls("Paper size") },
  {
    name: "report-generating",
    route,
    options: { stall: "print" },
    prepare: pressControls("Share"),
  },
  { name: "report-saved", route, prepare: pressControls("Save") },
  {
    name: "report-cancelled",
    route,
    options: { fail: "directory" },
    prepare: pressControls("Save"),
  },
  {
    name: "report-viewer-failed",
    route,
    options: { fail: "view" },
    prepare: pressControls("Preview"),
  },
  { name: "report-failed", route, options: { fail: "print" }, prepare: pressControls("Save") },
  {
    name: "report-sharing-unavailable",
    route,
    options: { fail: "share" },
    prepare: pressControls("Share"),
  },
  { name: "report-preview-table", route, prepare: pressControls("Preview") },
  {
    name: "report-preview-detailed",
    route,
    prepare: pressControls(["Detailed", "radio"], "Preview"),
  },
  {
    name: "report-preview-form-48",
    route,
    prepare: pressControls(["Form 48", "radio"], "Preview"),
  },
  {
    name: "report-preview-journal",
    route,
    prepare: pressControls(["Journal", "radio"], "Preview"),
  },
  {
    name: "report-preview-generating",
    route,
    options: { stall: "print" },
    prepare: pressControls("Preview"),
  },
  {
    name: "report-preview-failed",
    route,
    options: { fail: "print" },
    prepare: pressControls("Preview"),
  },
  { name: "report-preview-empty-range", route: "/report/preview?from=2026-01-01&to=2026-01-31" },
];
