import { FlexWidget, ListWidget, TextWidget } from "react-native-android-widget";
import { PALETTES, RADIUS } from "@/constants/theme";
import { TODAY_LINK } from "@/platform/server";
import { joinDetails } from "@/utils/format";

// The library calls these components as plain functions: no hooks, no fragments and no null.

/** A list's rows take their own taps, so each needs this too. */
const OPENS_TODAY = { clickAction: "OPEN_URI", clickActionData: { uri: TODAY_LINK } };

const Line = ({ text, ...style }) => (
  <TextWidget text={text} maxLines={1} truncate="END" style={{ fontSize: 13, ...style }} />
);

function PetLines({ pet: { name, meal, status, tone, lastFed }, colors }) {
  return (
    <FlexWidget
      {...OPENS_TODAY}
      accessibilityLabel={joinDetails(name, meal, status, lastFed)}
      style={{ width: "match_parent", paddingBottom: 8 }}
    >
      <FlexWidget style={{ width: "match_parent", flexDirection: "row", alignItems: "center" }}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <Line text={name} fontSize={16} fontWeight="700" color={colors.text} />
        </FlexWidget>
        <Line text={status} fontWeight="700" marginLeft={8} color={colors[tone]} />
      </FlexWidget>
      <Line text={meal} color={colors.text} />
      <Line text={lastFed} color={colors.secondary} />
    </FlexWidget>
  );
}

function FeedingWidget({ entry: { message, footer, petCount, pets }, colors }) {
  const more = petCount > pets.length && `+${petCount - pets.length}`;
  const frame = { backgroundColor: colors.card, borderRadius: RADIUS.dialog, padding: 12 };
  return (
    <FlexWidget
      {...OPENS_TODAY}
      accessibilityLabel={message || footer}
      style={{ width: "match_parent", height: "match_parent", ...frame }}
    >
      <FlexWidget style={{ width: "match_parent", height: 0, flex: 1 }}>
        {message ? (
          <TextWidget text={message} style={{ fontSize: 15, color: colors.text }} />
        ) : (
          <ListWidget>
            {pets.map((pet) => (
              <PetLines key={pet.id} pet={pet} colors={colors} />
            ))}
          </ListWidget>
        )}
      </FlexWidget>
      <Line text={joinDetails(footer, more)} fontSize={11} color={colors.secondary} />
    </FlexWidget>
  );
}

/** One entry of `describeTimeline`, for both of the system's themes. */
export const drawWidget = (entry) => ({
  light: <FeedingWidget entry={entry} colors={PALETTES.light} />,
  dark: <FeedingWidget entry={entry} colors={PALETTES.dark} />,
});
