import { ExtensionStorage } from "@bacons/apple-targets";
import Constants from "expo-constants";
import { describeTimeline } from "./content";

/** `targets/widget/Timeline.swift` reads it. */
const KEY = "timeline";

export async function showOnWidget(logs) {
  const shared = new ExtensionStorage(Constants.expoConfig.extra.appGroup);
  shared.set(KEY, JSON.stringify(describeTimeline(logs)));
  ExtensionStorage.reloadWidget();
}

/** iOS steps through the timeline by itself, and its "Fed" button is a link into the app. */
export function handleWidgetEvents() {}
