import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { FadeIn } from "@/components/common/FadeIn";
import { Pill } from "@/components/common/Pill";
import { Row } from "@/components/common/Row";
import { SPACE } from "@/constants/theme";
import { formatDay, formatTime, joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";
import { describeEvent, eventsOf, mealLook } from "./wording";

export function FollowUp(props) {
  return <Button kind="plain" style={styles.followUp} {...props} />;
}

/** One meal with its status. With `namesDay`, one that is not today's says which day it is. */
export const MealRow = memo(function MealRow({
  meal,
  context,
  namesDay = true,
  onPress,
  onRemove,
}) {
  const { calendar, now, myId } = context;
  const today = calendar.dateOf(now);
  const day = namesDay && meal.date !== today && formatDay(meal.date, today);
  const look = mealLook(meal, now);
  const myDouble =
    meal.status === "fedTwice" && meal.feedings.filter((event) => event.memberId === myId).pop();

  return (
    <View>
      <Row
        title={joinDetails(meal.label, formatTime(meal.timeOfDay), day)}
        detail={eventsOf(meal).map((event) => describeEvent(event, context))}
        trailing={
          <FadeIn key={look.label} style={styles.status}>
            <Pill {...look} />
          </FadeIn>
        }
        style={styles.row}
        onPress={() => onPress(meal)}
      />
      {myDouble && (
        <FollowUp label={t("today.removeMine")} icon="undo" onPress={() => onRemove(myDouble)} />
      )}
    </View>
  );
});

/** A feeding outside every window. Its author may count it toward the nearest unlogged meal. */
export function ExtraRow({ extra: { event, countAs }, context, onPress, onCountAs }) {
  const isMine = event.memberId === context.myId;
  return (
    <FadeIn>
      <Row
        title={t("today.extra")}
        detail={describeEvent(event, context)}
        style={styles.row}
        onPress={isMine ? () => onPress(event) : undefined}
      />
      {isMine && countAs && (
        <FollowUp
          label={t("today.countAs", { meal: countAs.label })}
          icon="check"
          onPress={() => onCountAs({ event, meal: countAs })}
        />
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  // Lower than other rows, so that a second pet's button is on screen and clear of the toast.
  row: { minHeight: 50 },
  status: { maxWidth: "100%" },
  followUp: { alignSelf: "flex-start", marginHorizontal: SPACE.s, marginTop: -SPACE.s },
});
