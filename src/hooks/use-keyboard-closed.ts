import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** True from when the keyboard has gone until it begins to come back. */
export function useKeyboardClosed(): boolean {
  const [closed, setClosed] = useState(false);
  useEffect(() => {
    const listeners = (['keyboardWillShow', 'keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
      Keyboard.addListener(event, () => setClosed(event === 'keyboardDidHide')),
    );
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return closed;
}
