import type { Page } from "@playwright/test";

import type { DevOptions } from "../devOptions";
import type { ControlRole } from "../labelPattern";
import { openApp, pressControl } from "../openApp";

// Longer than the ring's animation, which is the longest.
const ANIMATION_TIMEOUT_MS = 600;

export interface GalleryState {
  /** In kebab case, starting with the feature's name. It is also the screenshot's file name. */
  name: string;
  route: string;
  /** `sample` defaults to "progress-50". Set it to undefined for a fresh install. */
  options?: DevOptions;
  /** The taps that lead from the route to this state. They find controls by their English names. */
  prepare?: (page: Page) => Promise<void>;
}

export async function openGalleryState(
  page: Page,
  state: GalleryState,
  options: DevOptions,
): Promise<void> {
  await openApp(page, state.route, { sample: "progress-50", ...options, ...state.options });
  await state.prepare?.(page);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

type PressStep = string | [name: string, role: ControlRole];

/** Builds a `prepare` that presses controls in order. A plain name is a button. */
export function pressControls(...steps: PressStep[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const step of steps) {
      await (typeof step === "string" ? pressControl(page, step) : pressControl(page, ...step));
    }
  };
}

/** A failing disk also fails the daily snapshot, whose dialog could open between two presses. */
export function dismissSnapshotErrorBefore(
  prepare: (page: Page) => Promise<void>,
): (page: Page) => Promise<void> {
  return (page) => pressControl(page, "OK").then(() => prepare(page));
}
