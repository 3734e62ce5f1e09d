/** Opens the browser's file chooser. Cancelling gives no files. */
export function chooseFiles(accept: string, multiple = false): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {type: 'file', accept, multiple});
  return new Promise(resolve => {
    for (const event of ['change', 'cancel'])
      input.addEventListener(event, () => resolve(Array.from(input.files ?? [])));
    input.click();
  });
}
