import type { Page } from "@playwright/test";

import { pressControl } from "../../openApp";
import { pressControls, type GalleryState } from "../galleryState";

const NEW_DAY = { route: "/day/2027-03-17/edit", options: { sample: "empty" } } as const;
const SEVERAL_DAYS = { route: "/several-days", options: { sample: "empty" } } as const;

const openReducedDay = pressControls(["Scheduled hours only", "radio"], "Save", "Monday, March 15");

async function enterLateTimeOut(page: Page): Promise<void> {
  await pressControls("Afternoon time out", "Type the time")(page);
  await page.getByLabel("Hour", { exact: true }).fill("11");
  await page.getByLabel("Minute").fill("30");
  await pressControl(page, "OK");
}

export const DAY_STATES: GalleryState[] = [
  { name: "editor-split", ...NEW_DAY },
  { name: "editor-straight", ...NEW_DAY, prepare: pressControls(["Straight", "radio"]) },
  { name: "editor-night-shift", ...NEW_DAY, options: { sample: "night-shift" } },
  {
    name: "editor-invalid",
    ...NEW_DAY,
    options: { sample: "night-shift" },
    prepare: pressControls(["Ends the next day", "switch"]),
  },
  { name: "editor-time-dial", ...NEW_DAY, prepare: pressControls("Morning time in") },
  {
    name: "editor-time-keyboard",
    ...NEW_DAY,
    prepare: pressControls("Morning time in", "Type the time"),
  },
  {
    name: "editor-absent",
    route: "/day/2027-03-16/edit",
    prepare: pressControls(["Absent", "radio"]),
  },
  { name: "editor-discard", ...NEW_DAY, prepare: pressControls(["Absent", "radio"], "Close") },
  { name: "editor-unusually-long", ...NEW_DAY, prepare: enterLateTimeOut },
  { name: "editor-future", route: "/day/2027-03-25/edit" },
  {
    name: "editor-fix-offered",
    route: "/day/2027-03-16/edit",
    options: { sample: "needs-review" },
  },
  {
    name: "editor-fix-filled",
    route: "/",
    options: { sample: "needs-review" },
    prepare: pressControls("Fix"),
  },
  {
    name: "editor-overtime",
    route: "/settings/hours",
    prepare: (page) => openReducedDay(page).then(() => pressControl(page, "Edit")),
  },
  { name: "summary-work", route: "/calendar", prepare: pressControls("Tuesday, March 16") },
  { name: "summary-holiday", route: "/day/2027-03-10" },
  { name: "summary-not-logged", route: "/day/2027-03-14" },
  { name: "summary-night-shift", route: "/day/2027-03-16", options: { sample: "night-shift" } },
  { name: "summary-needs-review", route: "/day/2027-03-16", options: { sample: "needs-review" } },
  { name: "summary-credited", route: "/settings/hours", prepare: openReducedDay },
  { name: "summary-long-text", route: "/day/2027-03-16", options: { sample: "long-text" } },
  { name: "summary-delete", route: "/day/2027-03-16", prepare: pressControls("Delete") },
  { name: "several-days", ...SEVERAL_DAYS, prepare: pressControls(["Fri, Mar 12", "checkbox"]) },
  { name: "several-days-date-sheet", ...SEVERAL_DAYS, prepare: pressControls("From") },
  { name: "several-days-none", route: "/several-days" },
  {
    name: "several-days-too-long",
    ...SEVERAL_DAYS,
    prepare: pressControls("From", ...Array<string>(12).fill("Previous month"), "Monday, March 2"),
  },
];
