import { MINUTE } from '#rules/time.js';

export async function saveCsv(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only once the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

// A download is the user's own file, and the app keeps no copy.
export const wipeCsvFiles = async () => {};
