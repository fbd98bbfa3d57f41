import { Button } from "@/components/common/Button";
import { Copy } from "@/components/common/Copy";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { FilterFields } from "@/components/history/FilterFields";
import { useExport, useRowCount } from "@/hooks/queries/export";
import { useIsPro } from "@/hooks/queries/household";
import { t } from "@/utils/translate";
import { useFilter } from "./useFilter";

function ExportForm({ navigation, route }) {
  const filter = useFilter(route.params);
  const wanted = { petId: filter.petId, ...filter.range };
  const count = useRowCount(wanted);
  const { mutate: exportCsv, isPending } = useExport();

  const footer = (
    <>
      <Copy tone="secondary" centered aria-live="polite">
        {count === undefined ? t("common.loading") : t("history.export.count", { count })}
      </Copy>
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
      <Copy>{t("history.export.explanation")}</Copy>
      <FilterFields {...filter} onChange={navigation.setParams} />
    </Page>
  );
}

export default function ExportScreen({ navigation, route }) {
  if (useIsPro()) return <ExportForm navigation={navigation} route={route} />;
  return (
    <Page>
      <Placeholder
        icon="crown"
        title={t("history.export.needsPro.title")}
        message={t("history.export.needsPro.message")}
        action={{
          label: t("history.export.needsPro.action"),
          onPress: () => navigation.navigate("Paywall"),
        }}
      />
    </Page>
  );
}
