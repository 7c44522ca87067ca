import { screen } from "@testing-library/react-native";

import { stagePickedFile } from "../createTestServices";
import { renderApp } from "../renderApp";
import { pressBackButton, pressControl } from "../userActions";

it("goes back one import step", async () => {
  const services = await renderApp({ route: "/spreadsheet" });
  await stagePickedFile(services, "hours.csv", "Date,In,Out\n2027-01-08,8:00,17:00");
  await pressControl("Choose a CSV file");
  await pressControl("Continue");

  await pressBackButton();

  expect(screen.getByText("Match the columns")).toBeVisible();
});
