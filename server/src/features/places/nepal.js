import nepal from 'info-nepal';
import { spellingKey } from '#rules/places.js';
import { bareName } from './names.js';
import { DISTRICTS, PROVINCES, TOWNS } from './nepal-names.js';

// As info-nepal types it: "Minicipality" and "Municiplaity" too, and once with no space before it.
const KIND_OF_LOCAL_LEVEL = / ?(rural )?(m[ui]nicip\w+|(sub.)?metropolitan city)$/i;

// The first two are local levels that info-nepal lacks. The rest are GeoNames' entries for a whole
// district, here so that they are spelt as their district is.
const ALSO_LISTED = {
  Saptari: ['Balan Bihul', 'Surunga'],
  Kalikot: ['Kalikot'],
  Manang: ['Manang'],
  Terhathum: ['Terhathum'],
};

/** Towns whose district in GeoNames is not the one that their coordinates lie in. */
export const MISPLACED = [
  { city: 'Besisahar', from: 'Salyan', to: 'Lamjung' },
  { city: 'Bhojpur', from: 'Banke', to: 'Dang' },
];

const ALSO_CALLED = {
  'district/Nawalparasi East': 'Nawalpur',
  'district/Nawalparasi West': 'Parasi',
  'city/Bhimdatta': 'Mahendranagar',
  'city/Lalitpur': 'Patan',
  'city/Siddharthanagar': 'Bhairahawa',
};

/** A name in daily use that looks nothing like the official one, if the place has one. */
export const otherNameOf = ({ level, name }) => ALSO_CALLED[`${level}/${name}`];

// The metropolitan and sub-metropolitan cities, by district. info-nepal also counts Lamahi, wrongly.
const MAJOR_CITIES = {
  Banke: ['Nepalgunj'],
  Bara: ['Jitpur-Simara', 'Kalaiya'],
  Chitwan: ['Bharatpur'],
  Dang: ['Ghorahi', 'Tulsipur'],
  Dhanusha: ['Janakpurdham'],
  Kailali: ['Dhangadhi'],
  Kaski: ['Pokhara'],
  Kathmandu: ['Kathmandu'],
  Lalitpur: ['Lalitpur'],
  Makwanpur: ['Hetauda'],
  Morang: ['Biratnagar'],
  Parsa: ['Birgunj'],
  Rupandehi: ['Butwal'],
  Sunsari: ['Dharan', 'Itahari'],
};

export const isMajorCity = (city, district) =>
  Object.hasOwn(MAJOR_CITIES, district) && MAJOR_CITIES[district].includes(city);

const keyOf = (level, name) => spellingKey(bareName(level, name));

const spellingsIn = (level, parentKey, names) =>
  Object.entries(names).flatMap(([name, others]) =>
    [name, ...others].map((each) => [`${parentKey}/${keyOf(level, each)}`, name]),
  );
const spellingsUnder = (parentLevel, level, parents) =>
  Object.entries(parents).flatMap(([parent, names]) =>
    spellingsIn(level, keyOf(parentLevel, parent), names),
  );
const STANDARD_NAMES = new Map([
  ...spellingsIn('province', '', PROVINCES),
  ...spellingsUnder('province', 'district', DISTRICTS),
  ...spellingsUnder('district', 'city', TOWNS),
]);
const standardName = (level, name, parentKey) =>
  STANDARD_NAMES.get(`${parentKey}/${keyOf(level, name)}`) ?? name;

/** The same for every known name of a place. `parentKey` is this key of the place above it. */
export const nepalNameKey = (level, name, parentKey) =>
  keyOf(level, standardName(level, name, parentKey));

/** Nepal's local levels from info-nepal, as rows of `{ province, district, city, lat, lng }`. */
export const localLevelRows = () =>
  Object.keys(PROVINCES).flatMap((province, index) =>
    nepal.districtsOfProvince[index + 1].flatMap((listed) => {
      const district = standardName('district', listed, keyOf('province', province));
      const towns = nepal.localBodies[listed.replace(' ', '')].map((name) =>
        standardName('city', name.replace(KIND_OF_LOCAL_LEVEL, ''), keyOf('district', district)),
      );
      const cities = new Set([...towns, ...(ALSO_LISTED[district] ?? [])]);
      return [...cities].map((city) => ({ province, district, city, lat: null, lng: null }));
    }),
  );
