import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";
import { describeTimeline } from "./content";
import { drawWidget } from "./FeedingWidget";

/** As `app.config.js` declares it. */
const widgetName = "Feedings";

/** Android has no timelines, so a drawing of the present moment stays until the next update. */
const drawPresent = (log) => drawWidget(describeTimeline(log, { isDated: true })[0]);

export const showOnWidget = (log) =>
  requestWidgetUpdate({ widgetName, renderWidget: () => drawPresent(log) });

export const onWidgetUpdate = (work) =>
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== "WIDGET_DELETED") await work();
  });
