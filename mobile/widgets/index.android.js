import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";
import { describeTimeline } from "./content";
import { drawWidget } from "./FeedingWidget";

/** As `app.config.js` declares it. */
const widgetName = "Feedings";

/** Android has no timelines, so each update draws the present moment afresh. */
export const showOnWidget = (log) =>
  requestWidgetUpdate({ widgetName, renderWidget: () => drawWidget(describeTimeline(log)[0]) });

export const onWidgetUpdate = (work) =>
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== "WIDGET_DELETED") await work();
  });
