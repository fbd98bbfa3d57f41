import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { Button } from "@/components/common/Button";
import { html } from "@/components/history/report/html";
import { toReportHtml } from "@/components/history/report/report";
import { useExportReport } from "@/hooks/queries/export";
import { useIsPro } from "@/hooks/queries/household";
import { onPrintCommand } from "@/platform/sharing";
import { useOpenWithPro } from "@/screens/pro/useOpenWithPro";
import { t } from "@/utils/translate";

const needsProHtml = () => String(html`<p>${t("history.report.needsPro")}</p>`);

/** Ends the summary. While it shows, the browser's own Print command prints the report too. */
export function ReportButton({ summary, filter: { petId, period, range } }) {
  const isPro = useIsPro();
  const openWithPro = useOpenWithPro();
  const { mutate: exportReport, isPending } = useExportReport(toReportHtml);
  useFocusEffect(
    useCallback(
      () => onPrintCommand(() => (isPro ? toReportHtml(summary) : needsProHtml())),
      [isPro, summary],
    ),
  );

  return (
    <Button
      label={t("history.report.action")}
      icon="printer"
      kind="tinted"
      busy={isPending}
      onPress={() =>
        isPro ? exportReport({ petId, ...range }) : openWithPro("Export", { petId, period })
      }
    />
  );
}
