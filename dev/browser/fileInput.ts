/** Opens the browser's file chooser. Resolves with an empty list when the user cancels. */
export function chooseFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', hidden: true, ...options });
    input.onchange = input.oncancel = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    document.body.append(input);
    input.click();
  });
}
