/** "4–3" with the home side first, as on the scoreboard, or "not played". */
export const resultText = (t, { played, homeScore, awayScore }) =>
  played
    ? t('matches.scoreline', { first: homeScore, second: awayScore })
    : t('matches.score.notPlayed');
