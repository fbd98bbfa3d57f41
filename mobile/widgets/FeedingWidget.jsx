import { FlexWidget, ListWidget, TextWidget } from "react-native-android-widget";
import { PALETTES, RADIUS, TOUCH_TARGET } from "@/constants/theme";
import { TODAY_LINK } from "@/platform/server";
import { joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";

// The library calls these components as plain functions, so none may use a hook or return null.

export const FEED_ACTION = "FEED";

const opens = (uri) => ({ clickAction: "OPEN_URI", clickActionData: { uri } });

/** A list's rows take their own taps, so each needs this too. */
const OPENS_TODAY = opens(TODAY_LINK);

const Line = ({ text, ...style }) => (
  <TextWidget text={text} maxLines={1} truncate="END" style={{ fontSize: 13, ...style }} />
);

function Button({ label, colors, ...click }) {
  const size = { height: TOUCH_TARGET, paddingHorizontal: 16, marginLeft: 8 };
  const look = {
    justifyContent: "center",
    backgroundColor: colors.primary,
    borderRadius: RADIUS.control,
  };
  return (
    <FlexWidget {...click} style={{ ...size, ...look }}>
      <Line text={label} fontSize={15} fontWeight="700" color={colors.onPrimary} />
    </FlexWidget>
  );
}

/** After the guard has stopped a tap, the button opens the app, which can ask its question. */
function buttonOf({ id, button, buttonName, link }, wasStopped) {
  if (wasStopped)
    return { label: t("widget.open"), accessibilityLabel: t("widget.open"), ...opens(link) };
  const feeds = { clickAction: FEED_ACTION, clickActionData: { petId: id } };
  return { label: button, accessibilityLabel: buttonName, ...feeds };
}

function PetLines({ pet, wasStopped, colors }) {
  const { name, status, tone, lastFed } = pet;
  const meal = wasStopped ? t("widget.stopped") : pet.meal;
  const button = buttonOf(pet, wasStopped);
  const row = { width: "match_parent", flexDirection: "row", alignItems: "center" };
  return (
    <FlexWidget
      {...OPENS_TODAY}
      accessibilityLabel={joinDetails(name, meal, status, lastFed)}
      style={{ ...row, paddingBottom: 8 }}
    >
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <FlexWidget style={row}>
          <FlexWidget style={{ width: 0, flex: 1 }}>
            <Line text={name} fontSize={16} fontWeight="700" color={colors.text} />
          </FlexWidget>
          <Line text={status} fontWeight="700" marginLeft={8} color={colors[tone]} />
        </FlexWidget>
        <Line text={meal} color={wasStopped ? colors.attention : colors.text} />
        <Line text={lastFed} color={colors.secondary} />
      </FlexWidget>
      {button.label && <Button {...button} colors={colors} />}
    </FlexWidget>
  );
}

function FeedingWidget({ frame: { message, footer, petCount, pets }, stoppedTaps, colors }) {
  const more = petCount > pets.length && `+${petCount - pets.length}`;
  const card = { backgroundColor: colors.card, borderRadius: RADIUS.dialog, padding: 12 };
  return (
    <FlexWidget
      {...OPENS_TODAY}
      accessibilityLabel={message || footer}
      style={{ width: "match_parent", height: "match_parent", ...card }}
    >
      <FlexWidget style={{ width: "match_parent", height: 0, flex: 1 }}>
        {message ? (
          <TextWidget text={message} style={{ fontSize: 15, color: colors.text }} />
        ) : (
          <ListWidget>
            {pets.map((pet) => (
              <PetLines
                key={pet.id}
                pet={pet}
                wasStopped={stoppedTaps.includes(pet.id)}
                colors={colors}
              />
            ))}
          </ListWidget>
        )}
      </FlexWidget>
      <Line text={joinDetails(footer, more)} fontSize={11} color={colors.secondary} />
    </FlexWidget>
  );
}

/** One frame of `describeTimeline`, for both of the system's themes. */
export const drawWidget = (frame, stoppedTaps) => ({
  light: <FeedingWidget frame={frame} stoppedTaps={stoppedTaps} colors={PALETTES.light} />,
  dark: <FeedingWidget frame={frame} stoppedTaps={stoppedTaps} colors={PALETTES.dark} />,
});
