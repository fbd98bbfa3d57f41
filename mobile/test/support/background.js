import { Platform } from "react-native";
import { runHeadlessTask } from "../device/backgroundSync";

const runWidgetTask = (details) =>
  runHeadlessTask("RNWidgetBackgroundTask", { widgetName: "Feedings", widgetId: 1, ...details });

/** Android's half-hourly update of a placed widget. iOS runs none of the app's code for this. */
export async function updateWidget() {
  if (Platform.OS === "android") await runWidgetTask({ widgetAction: "WIDGET_UPDATE" });
}

/** A tap on a widget's button that Android hands to the app's JavaScript. */
export const tapWidgetButton = ({ clickAction, clickActionData }) =>
  runWidgetTask({
    widgetAction: "WIDGET_CLICK",
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  });

/** Declares tests of something that only one system does. */
export const onlyOn = (system, declare) => Platform.OS === system && declare();
