import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { Page } from "@/components/common/Page";
import { FilterFields } from "@/components/history/FilterFields";
import { useExport, useRowCount } from "@/hooks/queries/export";
import { useIsPro } from "@/hooks/queries/household";
import { NeedsPro } from "@/screens/pro/NeedsPro";
import { t } from "@/utils/translate";
import { useFilter } from "./useFilter";

function ExportForm({ navigation, route }) {
  const filter = useFilter(route.params);
  const wanted = { petId: filter.petId, ...filter.range };
  const count = useRowCount(wanted);
  const { mutate: exportCsv, isPending } = useExport();

  const footer = (
    <>
      <Text tone="secondary" centered aria-live="polite">
        {count === undefined ? t("common.loading") : t("history.export.count", { count })}
      </Text>
      <Button
        label={t("history.export.action")}
        icon="export-variant"
        busy={isPending}
        disabled={!count}
        onPress={() => exportCsv(wanted)}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <Text>{t("history.export.explanation")}</Text>
      <FilterFields {...filter} onChange={navigation.setParams} />
    </Page>
  );
}

export default function ExportScreen({ navigation, route }) {
  if (useIsPro()) return <ExportForm navigation={navigation} route={route} />;
  return <NeedsPro words="history.export.needsPro" />;
}
