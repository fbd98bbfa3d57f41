import { useNavigation } from "@react-navigation/native";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { formatPeriod } from "@/components/history/wording";
import { useCauseOfEmptiness } from "@/hooks/queries/history";
import { t } from "@/utils/translate";

/** Says which filter left nothing to show, and offers to lift it. */
export function NothingFound({ filter: { pet, petId, period, today }, onChange }) {
  const navigation = useNavigation();
  const cause = useCauseOfEmptiness(petId);
  if (!cause) return null;

  const say = (part) =>
    t(`history.empty.${cause}.${part}`, { pet: pet?.name, dates: formatPeriod(period, today) });
  const remedies = {
    dates: () => onChange({ period: "all" }),
    pet: () => onChange({ petId: undefined, view: "log" }),
    log: () => navigation.navigate("Today"),
  };
  return (
    <Page>
      <Placeholder
        icon={cause === "log" ? "history" : "filter-variant"}
        title={say("title")}
        message={say("message")}
        action={{ label: say("action"), onPress: remedies[cause] }}
      />
    </Page>
  );
}
