import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { allows } from './device';

// The phone's picker, compressor and files. Each does what its native source does.

const FOLDER = '/cache';
const files = new Map();
const answers = [];

/** Puts a file in the app's temporary folder. */
export function keep(bytes, name) {
  const uri = `file://${FOLDER}/${name}`;
  files.set(uri, bytes);
  return uri;
}

/** What the picker answers next: a file's bytes, or a response such as `{errorCode}`. */
export const offerPhoto = (answer) => answers.push(answer);

/** The system frees space. */
export const clearFiles = () => files.clear();

export const fileNames = () => [...files.keys()].map((uri) => uri.split('/').at(-1));

export const fileAt = (uri) => files.get(uri);

/** The compressor's latest file. */
export const lastFile = () => [...files.values()].at(-1);

const onAndroid = () => Platform.OS === 'android';

// Utils.java gives the stored sides, swapped only for ORIENTATION_ROTATE_90 and _270.
function androidAsset(bytes, { format, orientation, width, height }) {
  const name = () => `rn_image_picker_lib_temp_${randomUUID()}.${format.replace('jpeg', 'jpg')}`;
  // getOriginalFilePath makes a second copy, whose name the app is never told.
  keep(bytes, name());
  const size = [6, 8].includes(orientation) ? { width: height, height: width } : { width, height };
  return { uri: keep(bytes, name()), type: `image/${format}`, ...size };
}

// ImagePickerManager.mm gives UIImage's size, which is upright, and calls what it does not know a JPEG.
function iosAsset(bytes, { format, autoOrient }) {
  const extension = ['png', 'gif'].includes(format) ? format : 'jpg';
  const uri = keep(bytes, `${randomUUID().toUpperCase()}.${extension}`);
  return { uri, type: `image/${extension}`, ...autoOrient };
}

async function launch() {
  const answer = answers.shift() ?? { didCancel: true };
  if (!Buffer.isBuffer(answer)) return answer;
  // Neither half fails on a file that it cannot decode: it gives a size that is not positive.
  const unread = { format: 'jpeg', width: -1, height: -1, autoOrient: { width: 0, height: 0 } };
  const metadata = await sharp(answer)
    .metadata()
    .catch(() => unread);
  return { assets: [(onAndroid() ? androidAsset : iosAsset)(answer, metadata)] };
}

export const imagePicker = {
  // On iOS a refused camera is a black viewfinder that can only be cancelled, and never an error.
  launchCamera: async () => (onAndroid() || allows.camera ? launch() : { didCancel: true }),
  launchImageLibrary: launch,
};

// Both halves turn the pixels upright, then copy each tag that the result lacks from the original
// file. Android's ExifInterface and iOS's JPEG encoder supply an orientation, so that one stays.
// Nothing promises it of iOS's PNG encoder, so here the original's comes through.
async function compress(value, { input, maxWidth, maxHeight, quality, output, ...options }) {
  const original = input === 'base64' ? Buffer.from(value, 'base64') : files.get(value);
  const upright = await sharp(original)
    .autoOrient()
    .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: onAndroid() })
    .png()
    .toBuffer();
  const image = sharp(upright);
  const { orientation } = await sharp(original).metadata();
  if (orientation && !onAndroid() && output === 'png' && input !== 'base64') {
    image.withMetadata({ orientation });
  }
  const encoded = output === 'png' ? image.png() : image.jpeg({ quality: quality * 100 });
  const bytes = await encoded.toBuffer();
  if (options.returnableOutputType === 'base64') return bytes.toString('base64');
  // ImageCompressor.kt hands the original back, still unturned, if that is the smaller.
  if (onAndroid() && bytes.length > original.length) return value;
  return keep(bytes, `${randomUUID()}.${output}`);
}

export const compressor = {
  getFileSize: async (uri) => String(files.get(uri)?.length ?? 0),
  async getImageMetaData(uri) {
    const { orientation, hasAlpha } = await sharp(files.get(uri)).metadata();
    if (onAndroid()) return { Orientation: orientation ?? 0, exif: {} };
    return { Orientation: orientation, exif: { HasAlpha: hasAlpha } };
  },
  Image: { compress },
};

export const fileSystem = {
  TemporaryDirectoryPath: FOLDER,
  readdir: async () => fileNames(),
  readFile: async (uri, encoding) => files.get(uri).toString(encoding),
  writeFile: async (path, text, encoding) =>
    void files.set(`file://${path}`, Buffer.from(text, encoding)),
  unlink: async (path) => void files.delete(`file://${path}`),
};

/** React Native's `FormData` reads a `{uri}` part from its file. */
export class FileFormData extends FormData {
  append(field, { uri, type, name }) {
    super.append(field, new Blob([files.get(uri)], { type }), name);
  }
}
