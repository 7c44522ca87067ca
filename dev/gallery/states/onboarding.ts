import type { Page } from "@playwright/test";

import { pressControl } from "../../openApp";
import { SAMPLE_PROFILE } from "../../samples/sampleText";
import { pressControls, type GalleryState } from "../galleryState";

const FRESH_INSTALL = { route: "/", options: { sample: undefined } };

async function fillTrainee(page: Page): Promise<void> {
  await page.getByLabel("Your name").fill(SAMPLE_PROFILE.name);
  await pressControl(page, "486", "checkbox");
}

export const ONBOARDING_STATES: GalleryState[] = [
  { name: "onboarding-blank", ...FRESH_INSTALL },
  { name: "onboarding-filled", ...FRESH_INSTALL, prepare: fillTrainee },
  { name: "onboarding-invalid", ...FRESH_INSTALL, prepare: pressControls("Continue") },
  {
    name: "onboarding-schedule",
    ...FRESH_INSTALL,
    prepare: (page) => fillTrainee(page).then(() => pressControl(page, "Continue")),
  },
  { name: "onboarding-filipino", route: "/", options: { sample: undefined, language: "fil" } },
];
