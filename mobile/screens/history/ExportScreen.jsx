import { Button } from "@/components/common/Button";
import { Page } from "@/components/common/Page";
import { Text } from "@/components/common/Text";
import { FilterFields } from "@/components/history/FilterFields";
import { toReportHtml } from "@/components/history/report/report";
import { MOST_COUNTED, useExportCsv, useExportReport, useRowCount } from "@/hooks/queries/export";
import { useIsPro } from "@/hooks/queries/household";
import { NeedsPro } from "@/screens/pro/NeedsPro";
import { t } from "@/utils/translate";
import { IncompleteNotice } from "./IncompleteNotice";
import { useFilter } from "./useFilter";

function describeCount(count) {
  if (count === undefined) return t("common.loading");
  if (count > MOST_COUNTED) return t("history.export.many", { count: MOST_COUNTED });
  return t("history.export.count", { count });
}

function ExportForm({ navigation, route }) {
  const filter = useFilter(route.params);
  const { pets, petId, range } = filter;
  const count = useRowCount({ petId, ...range });
  const csv = useExportCsv();
  const report = useExportReport(toReportHtml);
  const reportPetId = pets.length === 1 ? pets[0].id : petId;

  const footer = (
    <>
      <Text tone="secondary" centered aria-live="polite">
        {describeCount(count)}
      </Text>
      <Button
        label={t("history.export.action")}
        icon="export-variant"
        busy={csv.isPending}
        disabled={!count}
        onPress={() => csv.mutate({ petId, ...range })}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <IncompleteNotice />
      <Text>{t("history.export.explanation")}</Text>
      <FilterFields {...filter} onChange={navigation.setParams} />
      <Button
        label={t("history.report.action")}
        icon="printer"
        kind="tinted"
        busy={report.isPending}
        disabled={!count || !reportPetId}
        onPress={() => report.mutate({ petId: reportPetId, ...range })}
      />
      {!reportPetId && (
        <Text variant="caption" tone="secondary" centered>
          {t("history.report.needsPet")}
        </Text>
      )}
    </Page>
  );
}

export default function ExportScreen({ navigation, route }) {
  if (useIsPro()) return <ExportForm navigation={navigation} route={route} />;
  return <NeedsPro words="history.export.needsPro" />;
}
