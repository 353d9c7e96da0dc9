/** Makes the browser ask before it closes or reloads the page. Returns a function that ends this. */
export function guardPageUnload(): () => void {
  const requestConfirmation = (event: BeforeUnloadEvent) => event.preventDefault();
  addEventListener('beforeunload', requestConfirmation);
  return () => removeEventListener('beforeunload', requestConfirmation);
}
