import { create } from 'zustand';

export const useToastOffset = create(() => 0);

/** Raises the bottom toasts by `height` until the returned function is called. */
export function raiseToasts(height: number): () => void {
  useToastOffset.setState((offset) => offset + height);
  return () => useToastOffset.setState((offset) => offset - height);
}
