import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** Holds back Cancel, Back and the dismiss gesture while there are unsaved changes, until the user confirms. */
export function useDiscardGuard({ isDirty, isSaving }: { isDirty: boolean; isSaving: boolean }) {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isReleasedRef.current) return navigation.dispatch(action);
    // A write that has started cannot be discarded.
    if (isSaving) return;
    Keyboard.dismiss();
    setHeldAction(action);
  });

  return {
    isAsking: heldAction !== null,
    keepEditing: () => setHeldAction(null),
    discardChanges() {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    /** Lets the next navigation leave without a question. */
    releaseGuard() {
      isReleasedRef.current = true;
    },
  };
}
