import { SKILLS, SPORTS } from '#rules/sports.js';

export const SPORT_ICONS = {
  football: 'soccer',
  cricket: 'cricket',
  futsal: 'soccer-field',
  badminton: 'badminton',
  volleyball: 'volleyball',
  esports: 'gamepad-variant',
};

export const sportOptions = (t) =>
  SPORTS.map((value) => ({ value, label: t(`terms.sport.${value}`), icon: SPORT_ICONS[value] }));

export const skillOptions = (t) =>
  SKILLS.map((value) => ({ value, label: t(`terms.skill.${value}`) }));
