import { placeAfter } from '#rules/venue.js';
import { enforce } from '../../services/refusal.js';
import { whyNotPlayAt } from './ground.js';

/**
 * The `{groundId, locationText}` to store once `input` is applied to `current`, either of which may
 * be empty. Refuses a ground that cannot be played at today, even one that was chosen earlier.
 * `placeBy` comes with them: whoever typed the text, which goes when their account does.
 */
export async function requirePlace({ db, userId }, sport, input, current = {}) {
  const place = placeAfter(current, input);
  enforce(await whyNotPlayAt(db, place.groundId, sport), 'groundId');
  const author = place.locationText === current.locationText ? current.placeBy : userId;
  return { ...place, placeBy: place.locationText ? author : null };
}
