import { ANY } from '../../api/changes';
import { defineCreation } from '../../api/creations';
import { keys } from '../../api/keys';
import { addToGallery } from '../images/uploads';
import { photosUrl } from './queries';

/** Its `extras` are the ground's photos. */
export const groundCreation = defineCreation({
  url: '/grounds',
  stores: (ground) => keys.ground(ground.id),
  changes: { ground: ANY },
  finish(ground, { formId, extras: pictures }) {
    pictures.forEach((picture, index) =>
      addToGallery({ kind: 'photo', url: photosUrl(ground.id), picture }, `${formId}-${index}`),
    );
  },
});
