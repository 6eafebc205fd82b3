import { Platform } from 'react-native';
import { getImageMetaData } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

// No size or quality is asked for: the picker would re-encode a clear WebP as JPEG. A HEIC is
// converted by the picker on Android, and by the compressor on iOS.
const OPTIONS = {
  mediaType: 'photo',
  restrictMimeTypes: ['jpeg', 'png', 'webp', 'heic', 'heif'].map((type) => `image/${type}`),
};

// The EXIF orientations that both mirror and turn, whose sides Android's picker leaves unswapped.
const MIRRORED_TURNS = [5, 7];

// Refused on iOS, the picker opens a black viewfinder. Android's camera app needs no permission.
const cameraIsRefused = async () =>
  Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED;

/**
 * Asks for a photo from the 'gallery' or 'camera'. Gives `{photo}`, `{failure}`, or `{}` when the
 * user backs out. A photo is `{uri, width, height, mayHaveAlpha}`, with its size when upright.
 */
export async function pickPhoto(source) {
  if (source === 'camera' && (await cameraIsRefused())) return { failure: 'cameraDenied' };
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const { didCancel, errorCode, assets } = await launch(OPTIONS);
  if (didCancel) return {};
  if (errorCode === 'permission') return { failure: `${source}Denied` };
  if (errorCode === 'camera_unavailable') return { failure: 'noCamera' };
  const { uri, width, height, type } = assets?.[0] ?? {};
  if (!(width > 0 && height > 0)) return { failure: 'unreadable' };

  const { Orientation, exif } = await getImageMetaData(uri);
  const swapped = Platform.OS === 'android' && MIRRORED_TURNS.includes(Number(Orientation));
  const size = swapped ? { width: height, height: width } : { width, height };
  // iOS calls whatever it does not know a JPEG, so its label alone proves nothing.
  const mayHaveAlpha = !/^image\/jpe?g$/.test(type) || Boolean(exif?.HasAlpha);
  return { photo: { uri, ...size, mayHaveAlpha } };
}
