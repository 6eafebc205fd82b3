export const fairPlayText = (t, { fairPlayScore }) =>
  fairPlayScore === null ? t('teams.stats.notRated') : fairPlayScore.toFixed(1);
