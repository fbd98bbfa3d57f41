import { displayName } from "@pet-feeding-log/rules/input/fields";
import { useState } from "react";
import { Card } from "@/components/common/Card";
import { Choice } from "@/components/common/Chips";
import { Page, Section } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { useHousehold } from "@/hooks/queries/household";
import { useServerUrl } from "@/hooks/queries/membership";
import { useRenameMe } from "@/hooks/queries/settings";
import { usePreferences } from "@/hooks/store/preferences";
import { canChooseServer } from "@/platform/server";
import { ProStatus } from "@/screens/pro/ProStatus";
import { RenameSheet } from "@/screens/sheets/RenameSheet";
import { t } from "@/utils/translate";
import { ReminderSettings } from "./ReminderSettings";
import { WidgetHelp } from "./WidgetHelp";

const THEMES = ["system", "light", "dark"].map((value) => ({
  value,
  label: t(`settings.theme.${value}`),
}));

export default function SettingsScreen({ navigation }) {
  const { me } = useHousehold();
  const serverUrl = useServerUrl();
  const renameMe = useRenameMe();
  const theme = usePreferences((preferences) => preferences.theme);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  return (
    <Page>
      <Card>
        <Row
          icon="account"
          title={t("settings.name.label")}
          detail={me.displayName}
          onPress={() => setSheet("name")}
        />
      </Card>
      <ReminderSettings />
      <Section title={t("settings.theme.title")}>
        <Choice
          label={t("settings.theme.label")}
          options={THEMES}
          value={theme}
          onChange={(chosen) => usePreferences.setState({ theme: chosen })}
        />
      </Section>
      <ProStatus />
      <Card>
        <Row icon="widgets" title={t("settings.widget.title")} onPress={() => setSheet("widget")} />
        <Row
          icon="home"
          title={t("households.add")}
          onPress={() => navigation.navigate("AddHousehold")}
        />
        {canChooseServer && (
          <Row
            icon="earth"
            title={t("connection.server")}
            detail={serverUrl}
            onPress={() => navigation.navigate("Connection")}
          />
        )}
      </Card>
      {sheet === "widget" && <WidgetHelp onClose={closeSheet} />}
      {sheet === "name" && (
        <RenameSheet
          {...t("settings.name")}
          rule={displayName}
          name={me.displayName}
          onRename={renameMe}
          onClose={closeSheet}
        />
      )}
    </Page>
  );
}
