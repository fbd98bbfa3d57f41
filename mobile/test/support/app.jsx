import { toInstant } from "@pet-feeding-log/rules/time/zones";
import * as androidPickers from "@react-native-community/datetimepicker/src/androidUtils";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { format } from "date-fns/format";
import { readdirSync } from "node:fs";
import path from "node:path";
import { DeviceEventEmitter, Platform } from "react-native";
import App from "@/App";
import { setAppState } from "../device/appState";
import { signIn } from "./world";

// Jest compiles a module when it is first used, which with a cold cache takes many seconds. Loading
// the lazy screens here keeps that out of a test's time limit.
const SCREENS = path.join(module.path, "../../screens");
readdirSync(SCREENS, { recursive: true })
  .filter((file) => file.endsWith(".jsx"))
  .forEach((file) => jest.requireActual(path.join(SCREENS, file)));

/** Renders the whole app: at Onboarding, or with a `member` of the world at their Today. */
export async function openApp(member) {
  if (member) await signIn(member);
  setAppState("active");
  render(<App />);
  await screen.findAllByText(member ? "Today" : "Create household");
}

export const findButton = (name) => screen.findByRole("button", { name });

/** Does not wait for the handler, which may itself be waiting for the answer to a question. */
export async function tap(name) {
  fireEvent.press(await findButton(name));
}

/** React Navigation gives a tab the role of a button on iOS. */
export async function openTab(title) {
  const role = Platform.OS === "ios" ? "button" : "tab";
  fireEvent.press(await screen.findByRole(role, { name: new RegExp(`^${title}`) }));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** The phone has moved here since the app started, and only its native pickers know it. */
const PICKER_ZONE = "Pacific/Auckland";

/** Picks a `Date`'s local day and time in a field's picker: a dialog on Android, a wheel on iOS. */
export async function pick(label, local) {
  const timestampFor = ({ timeZoneName = PICKER_ZONE }) =>
    toInstant(format(local, "yyyy-MM-dd"), format(local, "HH:mm"), timeZoneName);

  if (Platform.OS === "android") {
    const open = async (options) => ({ action: "dateSetAction", timestamp: timestampFor(options) });
    jest.spyOn(androidPickers, "getOpenPicker").mockReturnValue(open);
    await tap(label);
    return act(async () => {});
  }
  await tap(label);
  const wheel = screen.UNSAFE_getByProps({ displayIOS: "spinner" });
  fireEvent(wheel, "change", { nativeEvent: { timestamp: timestampFor(wheel.props) } });
  await tap("Done");
}

/** Android's Back button. iOS has none, so there it is VoiceOver's escape gesture. */
export function goBack() {
  if (Platform.OS === "android") return act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  fireEvent(screen.UNSAFE_getByProps({ "aria-modal": true }), "accessibilityEscape");
}
