import { Modal } from "react-native";
import { ToastLane } from "./ToastLane";
import { useModal } from "./useModal";

/** Covers the app while mounted. On the web, Modal holds the focus and closes on Escape. */
export function ModalLayer({ label, onDismiss, children }) {
  const isCovered = useModal(onDismiss);
  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onDismiss}>
      {children}
      {!isCovered && <ToastLane />}
    </Modal>
  );
}
