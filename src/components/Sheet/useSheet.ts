import { useCallback, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

export interface SheetState<Content> {
  isOpen: boolean;
  /** What the sheet shows. It stays set while the sheet fades out. */
  content: Content | null;
  /** Opens the sheet, or replaces the content of the open one. */
  open: (content: Content) => void;
  close: () => void;
  /** Closes the sheet and calls `action` once it is gone. */
  closeThen: (action: () => void) => void;
  handleDismiss: () => void;
}

/**
 * Holds a screen's sheet. iOS drops a modal, a picker or a navigation that starts while a modal
 * closes, so each step of a flow replaces the content, and what follows waits in `closeThen`.
 */
export function useSheet<Content = void>(): SheetState<Content> {
  const [isOpen, setIsOpen] = useState(false);
  const [content, setContent] = useState<Content | null>(null);
  const pendingAction = useRef<(() => void) | null>(null);

  const open = useCallback((nextContent: Content) => {
    // The sheet only avoids a keyboard that opens after it.
    Keyboard.dismiss();
    setContent(nextContent);
    setIsOpen(true);
  }, []);

  function handleDismiss() {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.();
  }

  return {
    isOpen,
    content,
    open,
    close: () => setIsOpen(false),
    closeThen(action) {
      pendingAction.current = action;
      setIsOpen(false);
      // Only iOS has to wait, and Android does not report the dismissal.
      if (Platform.OS !== 'ios') {
        handleDismiss();
      }
    },
    handleDismiss,
  };
}
