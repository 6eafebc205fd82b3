import { wordsOf } from '#rules/text.js';

export const LEVELS = ['province', 'district', 'city'];

// Lists differ on whether a name says what it is: "Bagmati" is "Bagmati Province".
const KIND_OF_PLACE = {
  province: / (province|pradesh|state|region)$/,
  district: / (district|county)$/,
  city: / (district|((rural|sub ?metropolitan|metropolitan) )?municipality|(sub ?)?metropolitan city)$/,
};

/** A name without its case, accents, punctuation or an ending such as "Province". */
export const bareName = (level, name) => wordsOf(name).join(' ').replace(KIND_OF_PLACE[level], '');
