/** Opens the browser's file chooser. Resolves with no files when the user cancels. */
export async function pickFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, ...options });
  // Safari can garbage-collect a detached input before it fires `change`.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? []);
}
