export function saveFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
}
