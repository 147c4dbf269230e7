/** Hands a file to the browser's downloads. */
export function download(name: string, content: Blob): void {
  const link = Object.assign(document.createElement('a'), {
    download: name,
    href: URL.createObjectURL(content),
  });
  link.click();
  URL.revokeObjectURL(link.href);
}
