import { KINDS } from "@pet-feeding-log/rules/history/filter";
import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "@/components/common/Button";
import { FilterBar } from "@/components/history/FilterBar";
import { FilterFields, KindChoice } from "@/components/history/FilterFields";
import { SearchBox } from "@/components/history/SearchBox";
import { ViewSwitch } from "@/components/history/ViewSwitch";
import { Sheet } from "@/components/overlays/Sheet";
import { COLUMN, SPACE } from "@/constants/theme";
import { useHousehold, useIsPro } from "@/hooks/queries/household";
import { useOpenWithPro } from "@/screens/pro/useOpenWithPro";
import { t } from "@/utils/translate";
import { IncompleteNotice } from "./IncompleteNotice";
import { NothingFound } from "./NothingFound";
import { RowList } from "./RowList";
import { Summary } from "./Summary";
import { useFilter } from "./useFilter";

const SUMMARY_FILTER = { needsPet: true, usualPeriod: "30" };

function useExportButton(navigation, { petId, period }) {
  const openWithPro = useOpenWithPro();
  useLayoutEffect(() => {
    const headerRight = () => (
      <IconButton
        label={t("history.export.title")}
        icon="export-variant"
        tone="primary"
        style={styles.export}
        onPress={() => openWithPro("Export", { petId, period })}
      />
    );
    navigation.setOptions({ headerRight });
  }, [navigation, openWithPro, petId, period]);
}

/** Each choice applies at once, and the sheet stays open for the next. */
function FilterSheet({ filter, hasKinds, onChange, onClose }) {
  const { medications } = useHousehold();
  const hasDoses = useIsPro() && medications.length > 0;
  const offered = KINDS.filter((kind) => hasDoses || kind !== "doses");
  return (
    <Sheet title={t("history.filter.title")} onClose={onClose}>
      <FilterFields {...filter} onChange={onChange} />
      {hasKinds && <KindChoice offered={offered} kinds={filter.kinds} onChange={onChange} />}
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}

/** Its params are `petId`, `period`, `show` and `view`, so a link or a reload shows the same. */
export default function HistoryScreen({ navigation, route: { params } }) {
  const isLog = params?.view !== "summary";
  /** Null while the search box is closed. */
  const [search, setSearch] = useState(null);
  const chosen = useFilter(params, isLog ? undefined : SUMMARY_FILTER);
  const filter = { ...chosen, search: isLog ? search?.trim() : undefined };
  const [isFiltering, setIsFiltering] = useState(false);
  const isFocused = useIsFocused();
  useExportButton(navigation, filter);

  const { petId, period, kinds } = filter;
  const { setParams } = navigation;
  // The summary may have chosen the pet and the dates by itself, and the log goes on with them.
  const switchTo = (view) => setParams(isLog ? { view } : { view, petId, period });
  const endSearch = () => setSearch(null);

  const nothing = <NothingFound filter={filter} onChange={setParams} onEndSearch={endSearch} />;
  if (filter.pets.length === 0) return nothing;
  const Shown = isLog ? RowList : Summary;

  return (
    <View style={styles.screen}>
      <ViewSwitch value={isLog ? "log" : "summary"} onChange={switchTo} />
      <FilterBar
        {...filter}
        onPress={() => setIsFiltering(true)}
        onSearch={isLog && search === null ? () => setSearch("") : undefined}
      />
      {isLog && search !== null && (
        <SearchBox search={search} onSearch={setSearch} onClose={endSearch} />
      )}
      <IncompleteNotice style={styles.notice} />
      <Shown key={[petId, period, kinds, filter.search]} filter={filter} whenEmpty={nothing} />
      {isFiltering && isFocused && (
        <FilterSheet
          filter={filter}
          hasKinds={isLog}
          onChange={setParams}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...COLUMN, flex: 1 },
  export: { marginRight: SPACE.xs },
  notice: { marginHorizontal: SPACE.l, marginBottom: SPACE.s },
});
