import type { Page } from "@playwright/test";

import { pressControl } from "../../openApp";
import { pressControls, type GalleryState } from "../galleryState";

async function skipLunchTaps(page: Page): Promise<void> {
  await pressControl(page, "Quick Log");
  const nineHoursFiveMinutesMs = 545 * 60_000;
  await page.clock.setSystemTime(Date.now() + nineHoursFiveMinutesMs);
  await pressControl(page, "Quick Log");
}

export const HOME_STATES: GalleryState[] = [
  { name: "home-first-day", route: "/", options: { sample: "empty" } },
  { name: "home-on-duty", route: "/" },
  {
    name: "home-timed-in",
    route: "/",
    options: { now: "2027-03-17T07:55" },
    prepare: pressControls("Quick Log"),
  },
  { name: "home-at-lunch", route: "/", options: { now: "2027-03-17T12:30" } },
  { name: "home-done", route: "/", options: { now: "2027-03-17T18:00" } },
  { name: "home-rest-day", route: "/", options: { now: "2027-03-20T10:00" } },
  {
    name: "home-holiday",
    route: "/",
    prepare: pressControls("Log today", ["Holiday", "radio"], "Save", "Quick Log"),
  },
  { name: "home-needs-review", route: "/", options: { sample: "needs-review" } },
  {
    name: "home-night-shift",
    route: "/",
    options: { sample: "night-shift", now: "2027-03-17T06:30" },
  },
  {
    name: "home-done-for-today",
    route: "/",
    options: { now: "2027-03-17T07:55" },
    prepare: skipLunchTaps,
  },
  { name: "home-target-reached", route: "/", options: { sample: "complete" } },
  { name: "home-large-numbers", route: "/", options: { sample: "long-text" } },
  {
    name: "home-save-failed",
    route: "/",
    options: { fail: "write" },
    prepare: pressControls("Quick Log", "Technical details"),
  },
  { name: "home-filipino", route: "/", options: { language: "fil" } },
  {
    name: "celebration",
    route: "/",
    options: { sample: "progress-99" },
    prepare: pressControls("Log usual day"),
  },
  {
    name: "crash",
    route: "/report",
    options: { fail: "render" },
    prepare: pressControls("Preview"),
  },
  { name: "not-found", route: "/no-such-page" },
];
