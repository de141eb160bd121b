/** Resolves with null if the user cancels. */
export function pickFile(): Promise<Blob | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** No other app opens a file in a web page. */
export { default as watchIncomingFiles } from 'lodash/noop';
