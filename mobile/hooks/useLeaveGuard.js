import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useStore } from "@tanstack/react-form";
import { useEffect, useRef } from "react";
import { warnBeforeUnload } from "@/platform/unload";
import { t } from "@/utils/translate";
import { ask } from "./store/overlays";

const askToDiscard = () =>
  ask({
    title: t("common.unsaved.title"),
    message: t("common.unsaved.message"),
    confirmLabel: t("common.discard"),
    cancelLabel: t("common.unsaved.stay"),
    icon: "pencil",
  });

function useHasEdits(form) {
  const hasEdits = useStore(form.store, (state) => !state.isDefaultValue);
  useEffect(() => (hasEdits ? warnBeforeUnload() : undefined), [hasEdits]);
  return hasEdits;
}

/** Asks before a screen with unsaved edits is left. Returns `leave`, which goes back unasked. */
export function useLeaveGuard(form) {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(useHasEdits(form), async ({ data }) => {
    if (mayLeave.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  return function leave(go = navigation.goBack) {
    mayLeave.current = true;
    go();
  };
}

/** The same for a sheet. Returns the `onClose` to give it. */
export function useCloseGuard(form, close) {
  const hasEdits = useHasEdits(form);
  return async () => (!hasEdits || (await askToDiscard())) && close();
}
