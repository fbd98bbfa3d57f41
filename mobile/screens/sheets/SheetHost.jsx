import { useHousehold } from "@/hooks/queries/household";
import { closeSheet, useOverlays } from "@/hooks/store/overlays";
import EntrySheet from "@/screens/history/EntrySheet";
import WeightSheet from "@/screens/history/WeightSheet";
import { t } from "@/utils/translate";
import DoseSheet from "./DoseSheet";
import FedEarlierSheet from "./FedEarlierSheet";
import { Gone } from "./Gone";
import MealSheet from "./MealSheet";
import MoreSheet from "./MoreSheet";
import { SkipSheet, WithholdSheet } from "./ReasonSheets";

/** The sheets that any screen or toast can open by name with `openSheet`. */
const SHEETS = {
  entry: EntrySheet,
  meal: MealSheet,
  more: MoreSheet,
  fedEarlier: FedEarlierSheet,
  skip: SkipSheet,
  dose: DoseSheet,
  withhold: WithholdSheet,
  weight: WeightSheet,
};

const lacks = (records, id) => id !== undefined && !records.some((record) => record.id === id);

/** Draws the named sheet. Neither it nor a question outlives the pet or medication that it is about. */
export function SheetHost() {
  const { pets, medications } = useHousehold();
  const sheet = useOverlays((overlays) => overlays.sheet);
  const question = useOverlays(({ questions }) => questions[0]);
  const isAboutDeleted = (about) =>
    lacks(pets, about?.petId) || lacks(medications, about?.medicationId);

  if ([sheet?.props, question?.content].some(isAboutDeleted))
    return <Gone message={t("today.gone")} />;
  if (!sheet) return null;
  const Shown = SHEETS[sheet.name];
  return <Shown key={sheet.key} {...sheet.props} onClose={closeSheet} />;
}
