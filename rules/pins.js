import { distanceKm } from './distance.js';
import { problem } from './problems.js';

// How far a ground may be from its city. Many towns have no coordinates, and such a town is known
// only to be somewhere near the located ones of its district or, failing those, of its province.
export const PIN_REACH_KM = { city: 100, district: 150, province: 300 };

/** Why a ground in `city` cannot be at `pin`. `towns` are those of the city's province. */
export function whyNotPinAt(pin, city, towns) {
  if (pin.lat === 0 && pin.lng === 0) return problem('pin_unset', { city: city.name });
  const [km, landmarks] =
    [
      [PIN_REACH_KM.city, [city]],
      [PIN_REACH_KM.district, towns.filter(({ parentId }) => parentId === city.parentId)],
      [PIN_REACH_KM.province, towns],
    ]
      .map(([reach, places]) => [reach, places.filter(({ lat }) => lat != null)])
      .find(([, located]) => located.length > 0) ?? [];
  const isNear = (point) => landmarks.some((place) => distanceKm(point, place) <= km);
  if (!landmarks || isNear(pin)) return null;
  const swapped = { lat: pin.lng, lng: pin.lat };
  return Math.abs(swapped.lat) <= 90 && isNear(swapped)
    ? problem('pin_swapped', { city: city.name, km, ...swapped })
    : problem('pin_too_far', { city: city.name, km });
}

const PART = String.raw`([0-5]?\d(?:[.,]\d+)?)`;
const SEXAGESIMAL = new RegExp(
  String.raw`(\d{1,3}) ?[°º˚] ?${PART} ?['′’‘](?: ?${PART} ?(?:["″”“]|['′’]{2})?)?`,
  'g',
);

/** Rewrites each angle in degrees, minutes and seconds, such as 27°42'10", as 27.702778°. */
export const withDecimalDegrees = (text) =>
  text.replace(SEXAGESIMAL, (_, ...parts) => {
    const [degrees, minutes, seconds] = parts
      .slice(0, 3)
      .map((part = '0') => Number(part.replace(',', '.')));
    return `${(degrees + minutes / 60 + seconds / 3600).toFixed(6)}°`;
  });
