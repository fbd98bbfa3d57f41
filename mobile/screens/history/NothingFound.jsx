import { useNavigation } from "@react-navigation/native";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { formatPeriod } from "@/components/history/wording";
import { useHasEvents } from "@/hooks/queries/history";
import { t } from "@/utils/translate";

const ICONS = { log: "history", search: "magnify", searchWithin: "magnify" };

/** The part of a filter to lift, as a key of `history.empty`. Lifting it always changes something. */
function causeOf({ petId, period, search }, { forPet, forAnyPet }) {
  if (search) return petId || period !== "all" ? "searchWithin" : "search";
  if (!forAnyPet) return "log";
  if (!forPet) return "pet";
  return period === "all" ? "kinds" : "dates";
}

/** Says which filter left nothing to show, and offers to lift it. */
export function NothingFound({ filter, onChange, onEndSearch }) {
  const { pet, petId, period, search, today } = filter;
  const navigation = useNavigation();
  const hasEvents = useHasEvents(petId);
  if (!hasEvents) return null;

  const cause = causeOf(filter, hasEvents);
  const values = { pet: pet?.name, dates: formatPeriod(period, today), search };
  const say = (part) => t(`history.empty.${cause}.${part}`, values);
  const remedies = {
    search: onEndSearch,
    searchWithin: () => onChange({ petId: undefined, period: "all" }),
    log: () => navigation.navigate("Today"),
    pet: () => onChange({ petId: undefined, view: "log" }),
    kinds: () => onChange({ show: undefined, view: "log" }),
    dates: () => onChange({ period: "all" }),
  };
  return (
    <Page>
      <Placeholder
        icon={ICONS[cause] ?? "filter-variant"}
        title={say("title")}
        message={say("message")}
        action={{ label: say("action"), onPress: remedies[cause] }}
      />
    </Page>
  );
}
