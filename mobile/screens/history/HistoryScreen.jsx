import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/Button";
import { FilterBar } from "@/components/history/FilterBar";
import { FilterFields } from "@/components/history/FilterFields";
import { ViewSwitch } from "@/components/history/ViewSwitch";
import { Sheet } from "@/components/overlays/Sheet";
import { COLUMN, SPACE } from "@/constants/theme";
import { useOpenWithPro } from "@/screens/pro/useOpenWithPro";
import { t } from "@/utils/translate";
import { EntryList } from "./EntryList";
import { NothingFound } from "./NothingFound";
import { Summary } from "./Summary";
import { useFilter } from "./useFilter";

const SUMMARY_FILTER = { needsPet: true, usualPeriod: "30" };

function useExportButton(navigation, { petId, period }) {
  const openWithPro = useOpenWithPro();
  useLayoutEffect(() => {
    const open = () => openWithPro("Export", { petId, period });
    const headerRight = () => (
      <IconButton
        label={t("history.export.title")}
        icon="export-variant"
        tone="primary"
        style={styles.export}
        onPress={open}
      />
    );
    navigation.setOptions({ headerRight });
  }, [navigation, openWithPro, petId, period]);
}

/** Its params are `petId`, `period` and `view`, so a link or a reload shows the same thing. */
export default function HistoryScreen({ navigation, route: { params } }) {
  const view = params?.view === "summary" ? "summary" : "log";
  const filter = useFilter(params, view === "summary" ? SUMMARY_FILTER : undefined);
  const [isFiltering, setIsFiltering] = useState(false);
  const isFocused = useIsFocused();
  useExportButton(navigation, filter);

  function changeFilter(change) {
    setIsFiltering(false);
    navigation.setParams(change);
  }

  const nothing = <NothingFound filter={filter} onChange={changeFilter} />;
  if (filter.pets.length === 0) return nothing;
  const Shown = view === "summary" ? Summary : EntryList;

  return (
    <View style={styles.screen}>
      <ViewSwitch value={view} onChange={(chosen) => navigation.setParams({ view: chosen })} />
      <FilterBar {...filter} onPress={() => setIsFiltering(true)} />
      <Shown key={`${filter.petId}/${filter.period}`} filter={filter} whenEmpty={nothing} />
      {isFiltering && isFocused && (
        <Sheet title={t("history.filter.title")} onClose={() => setIsFiltering(false)}>
          <FilterFields {...filter} onChange={changeFilter} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...COLUMN, flex: 1 },
  export: { marginRight: SPACE.xs },
});
