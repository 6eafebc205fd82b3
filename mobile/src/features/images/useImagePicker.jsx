import { useState } from 'react';
import { Keyboard } from 'react-native';
import { PickerSheet } from './components/PickerSheet';

/**
 * Gallery or camera, then the crop, then compression. Render `element`, and call `open` from the
 * control. `onPicked` gets a picture, and Remove is offered while `hasImage`.
 */
export function useImagePicker(props) {
  const [isOpen, setOpen] = useState(false);
  return {
    open() {
      Keyboard.dismiss();
      setOpen(true);
    },
    element: isOpen ? <PickerSheet {...props} onClose={() => setOpen(false)} /> : null,
  };
}
