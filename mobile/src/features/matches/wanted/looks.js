export const KIND_ICONS = { opponent: 'sword-cross', players: 'account-search-outline' };

/** "Needs 2 players" */
export const needsText = (t, { kind, players }) =>
  t(`wanted.needs.${kind}`, { count: players ?? undefined });
