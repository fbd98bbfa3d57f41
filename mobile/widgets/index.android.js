import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";
import { describeTimeline } from "./content";
import { drawWidget, FEED_ACTION } from "./FeedingWidget";

/** As `app.config.js` declares it. */
const widgetName = "Feedings";

/** Android has no timelines, so a drawing of the present moment stays until the next update. */
export const showOnWidget = (logs, stoppedTaps) =>
  requestWidgetUpdate({
    widgetName,
    renderWidget: () => drawWidget(describeTimeline(logs, { isDated: true })[0], stoppedTaps),
  });

export const handleWidgetEvents = ({ onUpdate, onFeed }) =>
  registerWidgetTaskHandler(async ({ widgetAction, clickAction, clickActionData }) => {
    if (widgetAction === "WIDGET_DELETED") return;
    // A task that rejects never tells Android that it has ended.
    await (clickAction === FEED_ACTION ? onFeed(clickActionData.petId) : onUpdate()).catch(
      console.warn,
    );
  });
