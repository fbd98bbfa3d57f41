// The native halves of the two widget libraries, with one widget placed on the Home Screen.
import { Platform } from "react-native";

export const APP_GROUP = "group.test";

const sharedDefaults = new Map();
let timeline = null;
let drawing = null;

/** iOS reads the shared data again only when it is told to reload. */
export const ExtensionStorage = {
  setString: (key, value, group) => sharedDefaults.set(`${group}/${key}`, value),
  reloadWidget: () => (timeline = JSON.parse(sharedDefaults.get(`${APP_GROUP}/timeline`))),
};

export const AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
  drawWidgetById: ({ light }) => (drawing = light),
};

const textsOf = ({ props, children = [] }) => [props.text, ...children.flatMap(textsOf)];

function textsOnIos() {
  const { message, pets, footer } = timeline.findLast(({ startsAt }) => startsAt <= Date.now());
  const lines = pets.flatMap(({ name, status, meal, lastFed }) => [name, status, meal, lastFed]);
  return [message, ...lines, footer];
}

/** The widget's words, from top to bottom. */
export const readWidget = () =>
  (Platform.OS === "ios" ? textsOnIos() : textsOf(drawing)).filter(Boolean);
