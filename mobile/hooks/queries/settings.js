import { activeClient } from "@/runtime/households";
import { useSubmit } from "./action";

export const useRenameMe = () =>
  useSubmit((displayName) => {
    const { store, queueing } = activeClient();
    return queueing.editDocuments("members", [
      { id: store.getState().account.memberId, displayName },
    ]);
  });
