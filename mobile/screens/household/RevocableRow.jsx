import { Row } from "@/components/common/Row";
import { ask } from "@/hooks/store/overlays";
import { t } from "@/utils/translate";

/** A device or a button. A tap asks, in the words of the locale section `words`, and revokes it. */
export function RevocableRow({ id, words, revocation, icon, title, detail }) {
  async function confirm() {
    const isConfirmed = await ask({
      title: t(`${words}.revokeTitle`, { name: title }),
      message: t(`${words}.revokeMessage`),
      confirmLabel: t(`${words}.revoke`),
      icon,
    });
    if (isConfirmed) revocation.mutate(id);
  }

  return <Row {...{ icon, title, detail }} disabled={revocation.isPending} onPress={confirm} />;
}
