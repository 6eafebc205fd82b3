/** As on the phone, through a canvas. */
export async function samplePhoto(photo, side) {
  const scale = Math.min(1, side / Math.max(photo.width, photo.height));
  const [width, height] = [photo.width, photo.height].map((length) => Math.ceil(length * scale));
  const pen = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(photo.image, 0, 0, width, height);
  return pen.getImageData(0, 0, width, height);
}
