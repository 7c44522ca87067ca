import { screen } from "@testing-library/react-native";

import { buildLogbook, buildWorkEntry } from "../builders";
import { renderApp } from "../renderApp";
import { enterText, getControl, pressBackButton, pressControl } from "../userActions";

it("closes a dialog before the sheet under it", async () => {
  await renderApp({ logbook: buildLogbook({ entries: [buildWorkEntry()] }) });
  await pressControl("Quick Log");
  await pressControl("Delete");

  await pressBackButton();

  expect(getControl("Edit")).toBeOnTheScreen();
});

it("closes a sheet before the editor under it", async () => {
  await renderApp({ route: "/note/new" });
  await pressControl("Date");

  await pressBackButton();

  expect(getControl("Save")).toBeVisible();
});

it("asks before it discards typed text", async () => {
  await renderApp({ route: "/note/new" });
  await enterText("Note", "Crimping");

  await pressBackButton();

  expect(getControl("Keep editing")).toBeOnTheScreen();
});

it("returns to the first onboarding step with its input", async () => {
  await renderApp({ logbook: null });
  await enterText("Your name", "Test Trainee");
  await pressControl("486", "checkbox");
  await pressControl("Continue");

  await pressBackButton();

  expect(screen.getByDisplayValue("Test Trainee")).toBeVisible();
});
