import { client } from "@/runtime/client";
import { useSubmit } from "./action";

const { store, queueing } = client;

export const useRenameMe = () =>
  useSubmit((displayName) =>
    queueing.editDocuments("members", [{ id: store.getState().account.memberId, displayName }]),
  );
