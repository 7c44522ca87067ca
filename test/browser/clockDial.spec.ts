import { expect, test, type Page } from "@playwright/test";

import { openApp, pressControl } from "@/dev/openApp";

// The dial reads the position of a press, so it needs real layout.
async function pressDialNumber(page: Page, number: string) {
  await page.getByRole("dialog").getByText(number, { exact: true }).click({ force: true });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, "/day/2027-03-17/edit", { sample: "empty" });
  await pressControl(page, "Morning time out, 12:00 PM");
});

test("an hour takes the half of the day that is nearest to the field's time", async ({ page }) => {
  await pressDialNumber(page, "11");
  await pressControl(page, "OK");

  await expect(page.getByLabel("Morning time out, 11:00 AM")).toBeVisible();
});

test("a press on AM overrides the nearest half of the day", async ({ page }) => {
  await pressControl(page, "AM");
  await pressDialNumber(page, "1");
  await pressControl(page, "OK");

  await expect(page.getByLabel("Morning time out, 1:00 AM")).toBeVisible();
});
