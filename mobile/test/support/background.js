import { AppRegistry, Platform } from "react-native";
import { defineBackgroundWork } from "@/runtime/background";

const registering = jest.spyOn(AppRegistry, "registerHeadlessTask");
defineBackgroundWork();

/** Android's half-hourly update of a placed widget. iOS runs none of the app's code for this. */
export async function updateWidget() {
  if (Platform.OS === "ios") return;
  const [[, getTask]] = registering.mock.calls;
  await getTask()({ widgetAction: "WIDGET_UPDATE", widgetName: "Feedings", widgetId: 1 });
}
