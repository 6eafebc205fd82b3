import { arrayOf, integer, maybeString, shape, string } from '../../http/shapes.js';

export const placeFields = { provinceId: integer, districtId: integer, cityId: integer };

export const userShape = shape({
  id: string,
  authId: string,
  username: string,
  displayName: string,
  avatarUrl: maybeString,
  role: string,
  ...placeFields,
  sports: arrayOf(string),
  skill: string,
  // The notification switches that are off.
  muted: arrayOf(string),
  termsAgreedAt: maybeString,
  createdAt: string,
  deletedAt: maybeString,
});

/** How a person shows on a roster. The names are null once their account is deleted. */
export const personShape = shape({
  userId: string,
  username: maybeString,
  displayName: maybeString,
  avatarUrl: maybeString,
});
