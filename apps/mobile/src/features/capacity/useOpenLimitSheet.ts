import { createContext, use } from 'react';

/** `wantedBookId` is the book that a bonus, a purchase or a swap will activate. */
type OpenLimitSheet = (wantedBookId?: string) => void;

export const OpenLimitSheetContext = createContext<OpenLimitSheet | null>(null);

export function useOpenLimitSheet(): OpenLimitSheet {
  const openLimitSheet = use(OpenLimitSheetContext);
  if (!openLimitSheet) throw new Error('useOpenLimitSheet needs a <CapacityProvider> above it.');
  return openLimitSheet;
}
