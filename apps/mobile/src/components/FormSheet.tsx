import { useState, type ComponentProps } from 'react';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { Sheet } from './Sheet';

interface Props extends ComponentProps<typeof Sheet> {
  isDirty: boolean;
}

/** A sheet that asks before it closes with unsaved text. */
export function FormSheet({ isDirty, onClose, children, ...props }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);

  function discardChanges() {
    setIsConfirming(false);
    // iOS dismisses one modal at a time.
    requestAnimationFrame(() => onClose());
  }

  return (
    <Sheet {...props} onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming && (
        <DiscardChangesSheet onDiscard={discardChanges} onClose={() => setIsConfirming(false)} />
      )}
    </Sheet>
  );
}
