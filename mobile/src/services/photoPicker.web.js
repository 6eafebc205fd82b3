function chooseFile(source) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    // Leaving HEIC out makes Safari hand over a JPEG.
    accept: 'image/jpeg,image/png,image/webp',
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari reports nothing from an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

const isJpeg = async (file) => new Uint8Array(await file.slice(0, 1).arrayBuffer())[0] === 0xff;

/** As on the phone. The photo also has its decoded `image`, and `release` to free its file. */
export async function pickPhoto(source) {
  const file = await chooseFile(source);
  if (!file) return {};
  const uri = URL.createObjectURL(file);
  const release = () => URL.revokeObjectURL(uri);
  const image = Object.assign(new Image(), { src: uri });
  try {
    await image.decode();
  } catch {
    release();
    return { failure: 'unreadable' };
  }
  // A browser turns a photo upright by itself.
  const size = { width: image.naturalWidth, height: image.naturalHeight };
  return { photo: { uri, ...size, mayHaveAlpha: !(await isJpeg(file)), image, release } };
}
