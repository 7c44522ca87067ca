import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter } from "react-native";

import { toLabelPattern, type ControlRole } from "@/dev/labelPattern";
import { toTypedTime } from "@/src/domain/typedTime";
import { TAB_ROLE } from "@/src/shared/components/TabBar";
import { DURATION_MS } from "@/src/shared/theme/tokens";

/** Lets promises settle and animations finish, and then whatever those started. */
export async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(DURATION_MS.figure));
  await act(() => jest.advanceTimersByTimeAsync(DURATION_MS.figure));
}

/** A string matches the accessible name up to a comma: "Logs" finds "Logs, 3 saved days". */
export function getControl(name: string | RegExp, role: ControlRole = "button") {
  return screen.getByRole(role === "tab" ? TAB_ROLE : role, { name: toLabelPattern(name) });
}

export function queryControl(name: string | RegExp, role: ControlRole = "button") {
  return screen.queryByRole(role === "tab" ? TAB_ROLE : role, { name: toLabelPattern(name) });
}

export async function pressControl(
  name: string | RegExp,
  role: ControlRole = "button",
): Promise<void> {
  fireEvent.press(getControl(name, role));
  await flushUpdates();
}

/** Has an effect only in the android project. */
export async function pressBackButton(): Promise<void> {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await flushUpdates();
}

export async function enterText(label: string, text: string): Promise<void> {
  const [input] = screen.getAllByLabelText(label).filter((element) => element.props.onChangeText);
  if (!input) throw new Error(`No text input has the label "${label}".`);
  fireEvent.changeText(input, text);
  await flushUpdates();
}

/** Types a 24-hour `time` into the picker of the time field named `fieldName`. */
export async function enterTime(fieldName: string, time: string): Promise<void> {
  const { hour, minute, meridiem } = toTypedTime(time, false);
  await pressControl(fieldName);
  await pressControl("Type the time");
  await enterText("Hour", hour);
  await enterText("Minute", minute);
  await pressControl(String(meridiem), "radio");
  await pressControl("OK");
}

/** Moves the clock to a local time without running timers, as when the phone sleeps. */
export function setClock(localTime: string): void {
  jest.setSystemTime(new Date(localTime));
}

export async function setAppState(appState: "active" | "background"): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([type], index) => type === "change" && results[index]?.value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener(appState)));
  await flushUpdates();
}

export function expectRing(loggedHours: number, requiredHours = 486): void {
  expect(
    screen.getByRole("img", {
      name: new RegExp(`^${loggedHours} of ${requiredHours} hours logged`),
    }),
  ).toBeVisible();
}
