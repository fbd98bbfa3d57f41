import { useNavigation } from "@react-navigation/native";
import { Card } from "@/components/common/Card";
import { Heading } from "@/components/common/Text";
import { Stack } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { useLastFeedings } from "@/hooks/queries/history";
import { t } from "@/utils/translate";
import { HistoryRow } from "./HistoryRow";

/** Pet Detail's part of History. */
export function LastFeedings({ petId }) {
  const navigation = useNavigation();
  const rows = useLastFeedings(petId) ?? [];
  return (
    <Stack role="group" aria-label={t("history.recent.title")}>
      {rows.length > 0 && <Heading>{t("history.recent.title")}</Heading>}
      {rows.map((row) => (
        <HistoryRow key={row.key} row={row} />
      ))}
      <Card>
        <Row
          icon="history"
          title={t("history.title")}
          detail={t("history.recent.openDetail")}
          onPress={() => navigation.popTo("Tabs", { screen: "History", params: { petId } })}
        />
      </Card>
    </Stack>
  );
}
