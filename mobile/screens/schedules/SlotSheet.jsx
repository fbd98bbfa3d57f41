import { Stack } from "@/components/common/Page";
import { DeleteButton } from "@/components/forms/DeleteButton";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { Sheet } from "@/components/overlays/Sheet";
import { useCloseGuard } from "@/hooks/useLeaveGuard";
import { t } from "@/utils/translate";

/** The sheet in which one line of a `ScheduleEditor` opens. Its children are the form's fields. */
export function SlotSheet({ form, title, removeLabel, onRemove, onClose, children }) {
  return (
    <Sheet title={title} onClose={useCloseGuard(form, onClose)}>
      {children}
      <Stack>
        <SubmitButton form={form} label={t("common.done")} />
        {onRemove && <DeleteButton label={removeLabel} onDelete={onRemove} />}
      </Stack>
    </Sheet>
  );
}
