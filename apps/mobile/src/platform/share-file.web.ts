const objectUrls: string[] = [];

/** Downloads the body of `response` as `fileName`. */
export async function shareFile(response: Response, fileName: string): Promise<void> {
  const href = URL.createObjectURL(await response.blob());
  objectUrls.push(href);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export function deleteSharedFiles(): void {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
