export function useIsSignedIn(): boolean {
  return true;
}
