import { withDayHeaders } from "@pet-feeding-log/rules/history/rows";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Heading } from "@/components/common/Text";
import { SCROLL_CLEARANCE } from "@/components/common/Page";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useHistory } from "@/hooks/queries/history";
import { formatDay } from "@/utils/format";
import { HistoryRow } from "./HistoryRow";

/** The list holds its first visible item still. At the very top that is this, so new rows show. */
const TOP = { type: "top", key: "top" };

const keyOf = (item) => item.key;
const typeOf = (item) => item.type;

function DayHeader({ date, today, isCopy }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden={isCopy || undefined} style={[styles.day, { backgroundColor: colors.page }]}>
      <Heading variant="cardTitle">{formatDay(date, today)}</Heading>
    </View>
  );
}

export function RowList({ filter: { petId, range, kinds, search, today }, whenEmpty }) {
  const { rows, loadMore } = useHistory({ petId, ...range, kinds, search });
  const items = useMemo(() => [TOP, ...withDayHeaders(rows ?? [])], [rows]);
  const dayIndices = useMemo(
    () => items.flatMap(({ type }, index) => (type === "day" ? [index] : [])),
    [items],
  );

  const renderItem = useCallback(
    ({ item: { type, date, row }, target }) => {
      if (type === "top") return <View style={styles.top} />;
      if (type === "day") return <DayHeader {...{ date, today }} isCopy={target !== "Cell"} />;
      return (
        <View style={styles.row}>
          <HistoryRow row={row} under={row.date} />
        </View>
      );
    },
    [today],
  );

  if (!rows) return null;
  if (rows.length === 0) return whenEmpty;
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      stickyHeaderIndices={dayIndices}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SCROLL_CLEARANCE },
  top: { height: 2 },
  day: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  row: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
});
