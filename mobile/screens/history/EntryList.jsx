import { withDayHeaders } from "@pet-feeding-log/rules/history/entries";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Heading } from "@/components/common/Text";
import { SCROLL_CLEARANCE } from "@/components/common/Page";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useHistory } from "@/hooks/queries/history";
import { formatDay } from "@/utils/format";
import { Entry } from "./Entry";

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

export function EntryList({ filter: { petId, range, today }, whenEmpty }) {
  const { entries, loadMore } = useHistory({ petId, ...range });
  const items = useMemo(() => [TOP, ...withDayHeaders(entries ?? [])], [entries]);
  const dayIndices = useMemo(
    () => items.flatMap(({ type }, index) => (type === "day" ? [index] : [])),
    [items],
  );

  const renderItem = useCallback(
    ({ item: { type, date, entry }, target }) => {
      if (type === "top") return <View style={styles.top} />;
      if (type === "day") return <DayHeader {...{ date, today }} isCopy={target !== "Cell"} />;
      return (
        <View style={styles.entry}>
          <Entry entry={entry} under={entry.date} />
        </View>
      );
    },
    [today],
  );

  if (!entries) return null;
  if (entries.length === 0) return whenEmpty;
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      stickyHeaderIndices={dayIndices}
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
  entry: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
});
