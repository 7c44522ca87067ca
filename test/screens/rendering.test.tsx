import { act } from "@testing-library/react-native";

import * as estimate from "@/src/domain/estimate";
import * as statistics from "@/src/domain/statistics";

import { buildLogbook, buildWorkEntry } from "../builders";
import { renderApp } from "../renderApp";
import { pressControl } from "../userActions";

// A spy on a function that a component calls while rendering counts that component's renders.

it("a minute on duty does not re-render Home's progress card", async () => {
  const estimateFinishDate = jest.spyOn(estimate, "estimateFinishDate");
  await renderApp({
    logbook: buildLogbook({ entries: [buildWorkEntry({ pmOut: null })] }),
    now: "2027-01-11T15:24",
  });
  expect(estimateFinishDate).toHaveBeenCalled();
  estimateFinishDate.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(estimateFinishDate).not.toHaveBeenCalled();
});

it("a save does not re-render the hidden Stats tab", async () => {
  const findBestDay = jest.spyOn(statistics, "findBestDay");
  await renderApp({ route: "/stats" });
  await pressControl("Home", "tab");
  expect(findBestDay).toHaveBeenCalled();
  findBestDay.mockClear();

  await pressControl("Log usual day");

  expect(findBestDay).not.toHaveBeenCalled();
});
