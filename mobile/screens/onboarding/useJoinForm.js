import { useState } from "react";
import { useJoin } from "@/hooks/queries/joining";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { canChooseServer } from "@/platform/server";
import { describeJoinError, joinSchema } from "./joinRules";

/** `invite` is `{ code, server? }` from a link, if there was one. Give the result to `JoinFields`. */
export function useJoinForm({ invite, displayName, serverUrl, isAnother = false, onJoined }) {
  const join = useJoin();
  const [failure, setFailure] = useState(null);
  const form = useValidatedForm({
    schema: joinSchema,
    defaultValues: {
      displayName,
      code: invite?.code ?? "",
      serverUrl: (canChooseServer && invite?.server) || serverUrl,
    },
    async onSubmit(values) {
      setFailure(null);
      await join({ ...values, isAnother });
      onJoined?.();
    },
    onError(error) {
      const { code } = form.state.values;
      setFailure({ code, message: describeJoinError(error, code) });
    },
  });
  return { form, failure };
}
