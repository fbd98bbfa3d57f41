import { ExtensionStorage } from "@bacons/apple-targets";
import Constants from "expo-constants";
import { describeTimeline } from "./content";

/** `targets/widget/Timeline.swift` reads it. */
const KEY = "timeline";

export async function showOnWidget(log) {
  const shared = new ExtensionStorage(Constants.expoConfig.extra.appGroup);
  shared.set(KEY, JSON.stringify(describeTimeline(log)));
  ExtensionStorage.reloadWidget();
}

/** iOS steps through the timeline by itself, and never wakes the app for it. */
export function onWidgetUpdate() {}
