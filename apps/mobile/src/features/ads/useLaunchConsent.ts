import { useEffect } from 'react';
import { useServices } from '../../services/useServices';
import { useIsOnline } from '../../session/useIsOnline';
import { ensureAdConsent } from './adConsent';

/** Gathers ad consent at launch, or as soon as a launch that began offline has a connection. */
export function useLaunchConsent(): void {
  const { ads } = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (ads && isOnline) void ensureAdConsent(ads);
  }, [ads, isOnline]);
}
