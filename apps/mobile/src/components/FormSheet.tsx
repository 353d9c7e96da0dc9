import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, useEffect, useEffectEvent, useState } from 'react';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { Sheet } from './Sheet';

interface Props extends ComponentProps<typeof Sheet> {
  isDirty: boolean;
}

/** A sheet that asks before it closes with unsaved text. */
export function FormSheet({ isDirty, onClose, children, ...props }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose() {
    if (isDirty) setIsConfirming(true);
    else onClose();
  }

  // The browser's Back closes the sheet, as Android's does, and not the screen that holds its text.
  const navigation = useNavigation();
  const onBack = useEffectEvent(requestClose);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.defaultPrevented) return;
        event.preventDefault();
        onBack();
      }),
    [navigation],
  );

  function discardChanges() {
    setIsConfirming(false);
    // iOS dismisses one modal at a time.
    requestAnimationFrame(() => onClose());
  }

  return (
    <Sheet {...props} onClose={requestClose}>
      {children}
      {isConfirming && (
        <DiscardChangesSheet onDiscard={discardChanges} onClose={() => setIsConfirming(false)} />
      )}
    </Sheet>
  );
}
