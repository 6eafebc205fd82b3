// Most desktop browsers have no share sheet, and none has one on plain http.
export const CAN_SHARE = Boolean(navigator.share);

export const shareText = (text) =>
  navigator.share({ text }).catch((error) => {
    // Closing the sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });

export async function copyText(text) {
  if (navigator.clipboard) return navigator.clipboard.writeText(text);
  // Plain http has only the older command, which copies the selection.
  const holder = document.body.appendChild(document.createElement('span'));
  holder.textContent = text;
  getSelection().selectAllChildren(holder);
  const copied = document.execCommand('copy');
  holder.remove();
  if (!copied) throw new Error('The browser refused to copy');
}
