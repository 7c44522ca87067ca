import { readdirSync } from "node:fs";

import { renderApp } from "../renderApp";
import { expectRing, getControl, pressControl } from "../userActions";

const LOGBOOK_ROUTES = readdirSync("app", { recursive: true, encoding: "utf8" })
  .filter((path) => path.endsWith(".tsx") && !/_layout|not-found|restore/.test(path))
  .map(
    (path) =>
      `/${path
        .replaceAll("\\", "/")
        .replace(/(\/index)?\.tsx$/, "")
        .replace(/\[\w+\]/, "2027-01-11")}`,
  );

it.each(LOGBOOK_ROUTES)("a link to %s opens Onboarding on a fresh install", async (route) => {
  await renderApp({ logbook: null, route });

  expect(getControl("Continue")).toBeVisible();
});

it.each(["/unknown", "/day/2027-02-30", "/day/today/edit", "/month/2027-13", "/note/missing"])(
  "a link to %s leads back to Home",
  async (route) => {
    await renderApp({ route });

    await pressControl("Go to Home");

    expectRing(0);
  },
);
