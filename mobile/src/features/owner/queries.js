import { MAX_OWNER_GROUNDS } from '#rules/bookings.js';
import { keys } from '../../api/keys';
import { usePagedRead } from '../../api/read';
import { useWrite } from '../../api/write';

export const photosUrl = (groundId) => `/grounds/${groundId}/photos`;

/** The user's own grounds on one page, closed ones included. */
export const useMyGrounds = () =>
  usePagedRead([...keys.grounds, 'mine'], '/grounds', {
    params: { mine: true, limit: MAX_OWNER_GROUNDS },
  });

const stores = (ground) => keys.ground(ground.id);

/** Edits, closes or reopens the ground. Closing also takes `shown`. */
export const useSaveGround = (id) =>
  useWrite({
    send: ({ shown, ...data }) => ({
      method: 'patch',
      url: `/grounds/${id}`,
      params: { shown },
      data,
    }),
    stores,
    changes: { ground: id },
  });

/** Takes the photo's path. */
export const useRemovePhoto = (id) =>
  useWrite({
    send: (path) => ({ method: 'delete', url: `${photosUrl(id)}/${path.split('/').at(-1)}` }),
    stores,
    changes: { ground: id },
  });

/** Takes `{startAt, endAt, reason}`. */
export const useBlock = (id) =>
  useWrite({
    send: (data) => ({ method: 'post', url: `/grounds/${id}/blocks`, data }),
    creates: true,
    changes: { ground: id },
  });

export const useLiftBlock = (id, options) =>
  useWrite({
    send: (blockId) => ({ method: 'delete', url: `/grounds/${id}/blocks/${blockId}` }),
    changes: { ground: id },
    ...options,
  });
