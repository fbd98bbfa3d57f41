import { Modal } from "react-native";

/** Covers the app while mounted. On the web, Modal holds the focus and closes on Escape. */
export function ModalLayer({ label, onDismiss, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
