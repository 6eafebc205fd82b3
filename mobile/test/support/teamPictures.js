import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { tap } from './app';
import { imagePicker, offerPhoto } from './photos';

async function offerPlainPhoto() {
  const create = { width: 1500, height: 600, channels: 3, background: 'white' };
  offerPhoto(await sharp({ create }).jpeg().toBuffer());
}

/** Uploads a picture from another device, and gives the team. */
export async function storeTeamPicture(person, url) {
  await offerPlainPhoto();
  const { assets } = await imagePicker.launchImageLibrary();
  const form = new FormData();
  form.append('file', { ...assets[0], name: 'picture.jpg' });
  return person.put(url, form);
}

/** Gives the open team form a banner or a logo. */
export async function pickTeamPicture(kind) {
  await offerPlainPhoto();
  await tap(`Add ${kind}`);
  await tap('Gallery');
  await tap('Use photo');
  // A count, since each failed look at an element would print its whole tree and hold up the crop.
  await waitFor(() => expect(screen.queryAllByText(`Crop ${kind}`).length).toBe(0));
}
