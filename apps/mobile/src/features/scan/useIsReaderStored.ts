import { useEffect, useState } from 'react';
import { useServices } from '../../services/useServices';

/** Whether the reader loads without a download, as it always does on a phone. */
export function useIsReaderStored(): boolean {
  const { offlineReader } = useServices();
  const [isStored, setIsStored] = useState(!offlineReader);
  useEffect(() => void offlineReader?.isDownloaded().then(setIsStored), [offlineReader]);
  return isStored;
}
