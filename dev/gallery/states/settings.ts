import type { Page } from "@playwright/test";

import { pressControl } from "../../openApp";
import { pressControls, type GalleryState } from "../galleryState";

async function enterInvalidCap(page: Page): Promise<void> {
  await pressControl(page, "Daily limit", "switch");
  await page.getByLabel("Most hours in a day").fill("25");
}

async function showSaturdayShift(page: Page): Promise<void> {
  await pressControls(["Saturday", "checkbox"], "Different times on some days", [
    "Saturday",
    "switch",
  ])(page);
  const saturday = page.getByRole("group", { name: "Saturday" });
  await saturday.getByLabel("Clear Afternoon time in").click();
  await saturday.getByLabel("Clear Afternoon time out").click();
}

async function showScheduleTotals(page: Page): Promise<void> {
  await pressControl(page, "Also apply to days already logged", "switch");
  await page.getByText("The times you recorded never change.").scrollIntoViewIfNeeded();
}

export const SETTINGS_STATES: GalleryState[] = [
  { name: "settings-default", route: "/settings", options: { sample: "empty" } },
  { name: "settings-reminder-on", route: "/settings" },
  {
    name: "settings-permission-denied",
    route: "/settings",
    options: { sample: "empty", notifications: "denied" },
    prepare: pressControls(["Daily reminder", "switch"]),
  },
  { name: "settings-scheduler-failed", route: "/settings", options: { fail: "schedule" } },
  { name: "settings-language", route: "/settings", prepare: pressControls("Language") },
  { name: "settings-filipino", route: "/settings", options: { language: "fil" } },
  { name: "schedule-typical", route: "/settings/schedule" },
  {
    name: "schedule-invalid",
    route: "/settings/schedule",
    prepare: pressControls("Clear Morning time out"),
  },
  { name: "schedule-half-day", route: "/settings/schedule", prepare: showSaturdayShift },
  { name: "schedule-apply-to-logged", route: "/settings/schedule", prepare: showScheduleTotals },
  { name: "credit-default", route: "/settings/hours" },
  {
    name: "credit-both-rules",
    route: "/settings/hours",
    prepare: pressControls(["Scheduled hours only", "radio"], ["Daily limit", "switch"]),
  },
  { name: "credit-invalid", route: "/settings/hours", prepare: enterInvalidCap },
];
