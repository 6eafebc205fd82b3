/** Decodes the data address by hand, since the page's security policy forbids fetching one. */
export async function uploadPart({ uri, type }) {
  const binary = atob(uri.slice(uri.indexOf(',') + 1));
  return new Blob([Uint8Array.from(binary, (character) => character.charCodeAt(0))], { type });
}
