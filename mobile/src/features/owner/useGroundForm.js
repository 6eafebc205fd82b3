import { useMemo, useState } from 'react';
import { asTyped } from '#rules/money.js';
import { groundSchema } from '#rules/schemas/grounds.js';
import { useCreation } from '../../api/creations';
import { useConfig } from '../../api/deployment';
import { useMe } from '../../api/me';
import { useRecordForm } from '../../components/form/useRecordForm';
import { pick } from '../../components/form/values';
import { addToGallery } from '../images/uploads';
import { groundCreation } from './groundCreation';
import { photosUrl, useRemovePhoto, useSaveGround } from './queries';

const BLANK = {
  name: '',
  sports: [],
  address: '',
  lat: '',
  lng: '',
  openTime: '06:00',
  closeTime: '22:00',
  slotMinutes: '60',
  pricePerSlot: '',
  prices: [],
  phone: '',
};

const withTypedPrice = (ground) => ({ ...ground, pricePerSlot: asTyped(ground.pricePerSlot) });

/** Edits `ground`, or lists one, starting from any `copy`. Nothing changes before Save, not even photos. */
export function useGroundForm({ ground, copy }, onSaved) {
  const [added, setAdded] = useState([]);
  const [dropped, setDropped] = useState([]);
  const removal = useRemovePhoto(ground?.id);

  async function savePhotos(saved) {
    // The reply tells which are still there, should an earlier try have removed some.
    for (const path of saved.photos) if (dropped.includes(path)) await removal.mutateAsync(path);
    for (const picture of added) addToGallery({ kind: 'photo', url: photosUrl(saved.id), picture });
    setAdded([]);
  }

  const blank = { ...BLANK, cityId: useMe().cityId, currency: useConfig().data.currency ?? '' };
  const record = useMemo(() => ground && withTypedPrice(ground), [ground]);
  const form = useRecordForm({
    schema: groundSchema,
    record,
    blank: copy ? pick(withTypedPrice(copy), Object.keys(blank)) : blank,
    creation: useCreation(groundCreation, { extras: added }),
    save: useSaveGround(ground?.id).mutateAsync,
    afterSave: savePhotos,
    unsaved: added.length > 0 || ground?.photos.some((path) => dropped.includes(path)),
    onSaved,
  });

  const photos = {
    kept: ground?.photos.filter((path) => !dropped.includes(path)) ?? [],
    added,
    add: (picture) => setAdded((held) => [...held, picture]),
    takeBack: (picture) => setAdded((held) => held.filter((other) => other !== picture)),
    drop: (path) => setDropped((paths) => [...paths, path]),
  };
  return { ...form, photos };
}
