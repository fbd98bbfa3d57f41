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

const frameOnIos = () => timeline.findLast(({ startsAt }) => startsAt <= Date.now());

function textsOnIos() {
  const { message, pets, footer } = frameOnIos();
  const lines = pets.flatMap((pet) => [pet.name, pet.status, pet.meal, pet.lastFed, pet.button]);
  return [message, ...lines, footer];
}

/** The widget's words, in reading order. */
export const readWidget = () =>
  (Platform.OS === "ios" ? textsOnIos() : textsOf(drawing)).filter(Boolean);

const propsOf = ({ props, children = [] }) => [props, ...children.flatMap(propsOf)];

/** What a tap on the widget's button of this name does: `{ clickAction, clickActionData }`. */
export function findWidgetButton(name) {
  if (Platform.OS === "android") {
    return propsOf(drawing).find(({ accessibilityLabel }) => accessibilityLabel === name);
  }
  const pet = frameOnIos().pets.find(({ button, buttonName }) => button && buttonName === name);
  return pet && { clickAction: "OPEN_URI", clickActionData: { uri: pet.link } };
}
