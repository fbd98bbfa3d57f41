import { useNavigation } from "@react-navigation/native";
import { Notice } from "@/components/common/Notice";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useLastHeardAt, useSyncStatus, useUnsentCount } from "@/hooks/queries/sync";
import { formatMoment } from "@/utils/format";
import { t } from "@/utils/translate";

/** Troubles that usually end by themselves, and so are shown quietly. */
const PASSING = ["offline", "unreachable", "serverError", "notOurs", "unexpected"];

/** The label of the button that leads to the ways out, for the troubles that have some. */
const WAY_OUT = {
  unreachable: "connection.whatToDo",
  notOurs: "connection.whatToDo",
  updateApp: "connection.whatToDo",
  updateServer: "connection.whatToDo",
  cannotSave: "connection.whatToDo",
  unrecognised: "connection.reconnect",
};

function TroubleNotice({ trouble }) {
  const navigation = useNavigation();
  const { calendar, now } = useMealContext();
  const time = formatMoment(useLastHeardAt(), calendar, now);
  const count = useUnsentCount();
  const title = t(`connection.troubles.${trouble}.title`);
  const isPassing = PASSING.includes(trouble);
  const onPress = () => navigation.navigate("Connection");

  return (
    <Notice
      icon={isPassing ? "cloud-off-outline" : "alert"}
      tone={isPassing ? "secondary" : "attention"}
      // The count shares the title's line, so that logging a meal never moves the button.
      title={count > 0 && trouble === "offline" ? t("connection.waiting", { title, count }) : title}
      message={t("connection.lastHeard", { time })}
      actions={WAY_OUT[trouble] ? [{ label: t(WAY_OUT[trouble]), onPress }] : []}
    />
  );
}

/** Says so when what this phone shows may not be all that the household has logged. */
export function SyncNotice() {
  const { trouble } = useSyncStatus();
  return trouble && <TroubleNotice trouble={trouble} />;
}
