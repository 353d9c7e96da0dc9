import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { DiscardChangesSheet } from '../components/DiscardChangesSheet';

/** Asks before any kind of Back drops unsaved input. The screen renders `discardSheet`. */
export function useLeaveGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isConfirmationSkipped = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isConfirmationSkipped.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveWithoutConfirmation(): void {
    isConfirmationSkipped.current = true;
    navigation.goBack();
  }

  function discardInput(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  const discardSheet = blockedAction && (
    <DiscardChangesSheet
      onDiscard={() => discardInput(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, leaveWithoutConfirmation };
}
