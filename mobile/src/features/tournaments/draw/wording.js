export const nameOfSide = (t, side) => side?.name ?? t('terms.undecidedSide');

export const namesOf = (t, { home, away }) => ({
  home: nameOfSide(t, home),
  away: nameOfSide(t, away),
});
