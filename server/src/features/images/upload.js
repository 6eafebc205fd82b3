import { MAX_IMAGE_MEGABYTES, hasCrop, whyNotCrop } from '#rules/images.js';
import { cropQuery } from '#rules/schemas/images.js';
import { enforce, refuse } from '../../services/refusal.js';
import { convertImage } from './convert.js';

// An upload is held in memory until its turn, so their number bounds what they can take.
const MAX_UPLOADS = 32;
const MAX_UPLOADS_PER_USER = 8;
const uploading = [];

async function readFile(request) {
  if (!request.isMultipart()) refuse('image_missing');
  let part;
  let bytes;
  try {
    part = await request.file();
    bytes = await part?.toBuffer();
  } catch {
    // The form was malformed or cut short, unless it was our limit that cut it.
    bytes = null;
  }
  if (part?.file.truncated) refuse('image_too_large', { max: MAX_IMAGE_MEGABYTES });
  return bytes && part.fieldname === 'file' ? bytes : refuse('image_missing');
}

/** The request's multipart `file`, converted with the crop in its query. */
export async function receiveImage(request, kind) {
  const { userId, query } = request;
  const crop = hasCrop(query) ? query : null;
  enforce(crop && whyNotCrop(crop));
  const mine = uploading.filter((id) => id === userId);
  if (uploading.length >= MAX_UPLOADS || mine.length >= MAX_UPLOADS_PER_USER) refuse('images_busy');
  uploading.push(userId);
  try {
    return await convertImage(await readFile(request), kind, crop);
  } finally {
    uploading.splice(uploading.indexOf(userId), 1);
  }
}

export const uploadSchema = { querystring: cropQuery, consumes: ['multipart/form-data'] };

/**
 * PUT and DELETE for one of a record's images. `authorize(request)` spares a refused caller the
 * upload, `save(work, request, image)` checks again under the lock, and `view(request)` answers.
 */
export function addImageRoutes(app, { url, kind, shape, authorize, save, view }) {
  const response = { 200: shape };
  async function finish(request, image) {
    await request.transact((work) => save(work, request, image));
    return view(request);
  }
  app.put(
    url,
    { schema: { summary: `Set the ${kind} from a multipart "file"`, ...uploadSchema, response } },
    async (request) => {
      await authorize?.(request);
      return finish(request, await receiveImage(request, kind));
    },
  );
  app.delete(url, { schema: { summary: `Remove the ${kind}`, response } }, (request) =>
    finish(request, null),
  );
}
