import { Button } from "@/components/common/Button";
import { ask } from "@/hooks/store/overlays";
import { t } from "@/utils/translate";

/** Ends an editor. Give it a `question`, `{ title, message }`, unless the delete has an undo. */
export function DeleteButton({ label, question, onDelete }) {
  async function confirm() {
    const confirmLabel = t("common.delete");
    if (!question || (await ask({ ...question, confirmLabel, icon: "delete" }))) onDelete();
  }
  return <Button label={label} icon="delete" kind="plain" tone="error" onPress={confirm} />;
}
