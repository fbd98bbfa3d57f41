import { Platform } from "react-native";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { Sheet } from "@/components/overlays/Sheet";
import { t } from "@/utils/translate";

const IS_WEB = Platform.OS === "web";
const SYSTEMS = IS_WEB ? ["ios", "android"] : [Platform.OS];

export function WidgetHelp({ onClose }) {
  const subtitle = t(`settings.widget.${IS_WEB ? "phoneOnly" : "what"}`);
  return (
    <Sheet title={t("settings.widget.title")} subtitle={subtitle} onClose={onClose}>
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
    </Sheet>
  );
}
