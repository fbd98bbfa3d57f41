import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { Sheet } from "@/components/overlays/Sheet";
import { t } from "@/utils/translate";

/** Somebody else's entry. `lines` maps an icon to its text, and empty ones are left out. */
export function ReadOnlySheet({ lines, author, ...sheet }) {
  return (
    <Sheet {...sheet}>
      <Card>
        {Object.entries(lines).map(
          ([icon, text]) => Boolean(text) && <Row key={icon} icon={icon} title={text} />,
        )}
      </Card>
      <Text tone="secondary">{t("history.entry.readOnly", { name: author })}</Text>
    </Sheet>
  );
}
