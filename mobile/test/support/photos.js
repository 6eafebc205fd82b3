import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import sharp from 'sharp';

// The phone's picker, compressor and files. Each does what its native source does.

const files = new Map();
const answers = [];

function keep(bytes) {
  const uri = `file:///cache/${randomUUID()}`;
  files.set(uri, bytes);
  return uri;
}

/** What the picker answers next: a file's bytes, or a response such as `{errorCode}`. */
export const offerPhoto = (answer) => answers.push(answer);

/** The system frees space. */
export const clearFiles = () => files.clear();

/** The compressor's latest file. */
export const lastFile = () => [...files.values()].at(-1);

async function launch() {
  const answer = answers.shift() ?? { didCancel: true };
  if (!Buffer.isBuffer(answer)) return answer;
  const { autoOrient, format, orientation, width, height } = await sharp(answer).metadata();
  // As on iOS, whatever is not a PNG is called a JPEG.
  const type = format === 'png' ? 'image/png' : 'image/jpg';
  const asStored = Platform.OS === 'android' && ![6, 8].includes(orientation);
  return { assets: [{ uri: keep(answer), type, ...(asStored ? { width, height } : autoOrient) }] };
}

export const imagePicker = { launchCamera: launch, launchImageLibrary: launch };

export const compressor = {
  clearCache: async () => clearFiles(),
  getFileSize: async (uri) => String(files.get(uri)?.length ?? 0),
  async getImageMetaData(uri) {
    const { orientation, hasAlpha } = await sharp(files.get(uri)).metadata();
    return { Orientation: orientation, exif: { HasAlpha: hasAlpha } };
  },
  Image: {
    async compress(uri, { maxWidth, maxHeight, quality, output }) {
      const image = sharp(files.get(uri))
        .autoOrient()
        .resize(maxWidth, maxHeight, { fit: 'inside' });
      const encoded = output === 'png' ? image.png() : image.jpeg({ quality: quality * 100 });
      return keep(await encoded.toBuffer());
    },
  },
};

/** React Native's `FormData` reads a `{uri}` part from its file. */
export class FileFormData extends FormData {
  append(field, { uri, type, name }) {
    super.append(field, new Blob([files.get(uri)], { type }), name);
  }
}
