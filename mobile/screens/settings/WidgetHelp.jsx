import { Platform } from "react-native";
import { Card } from "@/components/common/Card";
import { Text } from "@/components/common/Text";
import { Section } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { t } from "@/utils/translate";

const IS_WEB = Platform.OS === "web";
const SYSTEMS = IS_WEB ? ["ios", "android"] : [Platform.OS];

export function WidgetHelp() {
  return (
    <Section title={t("settings.widget.title")}>
      <Text tone="secondary">{t(`settings.widget.${IS_WEB ? "phoneOnly" : "what"}`)}</Text>
      <Card>
        {SYSTEMS.map((system) => (
          <Row
            key={system}
            icon="widgets"
            title={t(`settings.widget.${system}.title`)}
            detail={t(`settings.widget.${system}.steps`).map((step, at) => `${at + 1}. ${step}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
