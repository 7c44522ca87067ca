import "react-native-gesture-handler/jestSetup";

import { Dimensions } from "react-native";

// These libraries need native code, so the mocks that they publish stand in for them.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Extended in place, because expo-router's testing library installs the same mock again.
const reanimatedMock = jest.requireActual("react-native-reanimated/mock");
reanimatedMock.makeMutable = reanimatedMock.useSharedValue;
reanimatedMock.useReducedMotion = () => false;

jest.mock("expo-localization", () => ({ useLocales: jest.fn(), useCalendars: jest.fn() }));

// The bottom sheet logs this because the test renderer has no native views.
const EXPECTED_WARNING = "Couldn't find the scrollable node handle id!";
let consoleMessages: string[] = [];
for (const level of ["error", "warn"] as const) {
  jest.spyOn(console, level).mockImplementation((...values) => {
    if (values[0] !== EXPECTED_WARNING) consoleMessages.push(values.join(" "));
  });
}

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

beforeEach(() => {
  const { useLocales, useCalendars } = jest.requireMock("expo-localization");
  useLocales.mockReturnValue([{ languageCode: "en" }]);
  useCalendars.mockReturnValue([{ uses24hourClock: false }]);
  consoleMessages = [];
});

// A warning or a logged error fails the test that caused it.
afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
