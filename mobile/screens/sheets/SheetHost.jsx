import { closeSheet, useOverlays } from "@/hooks/store/overlays";
import EntrySheet from "@/screens/history/EntrySheet";
import DoseSheet from "@/screens/medications/DoseSheet";
import FedEarlierSheet from "./FedEarlierSheet";
import MealSheet from "./MealSheet";
import SkipSheet from "./SkipSheet";

/** The sheets that any screen or toast can open by name with `openSheet`. */
const SHEETS = {
  entry: EntrySheet,
  meal: MealSheet,
  fedEarlier: FedEarlierSheet,
  skip: SkipSheet,
  dose: DoseSheet,
};

export function SheetHost() {
  const sheet = useOverlays((overlays) => overlays.sheet);
  if (!sheet) return null;
  const Shown = SHEETS[sheet.name];
  return <Shown key={sheet.key} {...sheet.props} onClose={closeSheet} />;
}
