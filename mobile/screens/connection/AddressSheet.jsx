import Joi from "joi";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { Sheet } from "@/components/overlays/Sheet";
import { useChangeServerAddress } from "@/hooks/queries/joining";
import { ask } from "@/hooks/store/overlays";
import { useCloseGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { ServerField, serverUrlSchema } from "@/screens/onboarding/ServerField";
import { t } from "@/utils/translate";

const schema = Joi.object({ serverUrl: serverUrlSchema });

/** The address is read back as it was understood, because the phone's token will go there. */
const confirmAddress = (address) =>
  ask({
    title: t("connection.address.confirmTitle"),
    message: t("connection.address.confirmMessage", { address }),
    confirmLabel: t("connection.address.confirm"),
    icon: "earth",
    tone: "attention",
  });

export function AddressSheet({ serverUrl: current, onClose }) {
  const changeAddress = useChangeServerAddress();
  const form = useValidatedForm({
    schema,
    defaultValues: { serverUrl: current },
    async onSubmit({ serverUrl }) {
      if (serverUrl !== current) {
        if (!(await confirmAddress(serverUrl))) return;
        await changeAddress(serverUrl);
      }
      onClose();
    },
  });

  return (
    <Sheet title={t("connection.address.change")} onClose={useCloseGuard(form, onClose)}>
      <ServerField form={form} />
      <SubmitButton form={form} />
    </Sheet>
  );
}
