import { Modal } from 'react-native';

/** In a browser a Modal is only an element, which traps focus, gives it back and hears Escape. */
export function LayerFrame({ label, onClose, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
