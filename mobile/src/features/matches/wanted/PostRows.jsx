import { useTranslation } from 'react-i18next';
import { whyFrozen } from '#rules/matches.js';
import { sideOf } from '#rules/sides.js';
import { WANTED_KINDS, whyNotWantOpponent, whyNotWantPlayers } from '#rules/wanted.js';
import { Row } from '../../../components/Row';
import { KIND_ICONS } from './looks';
import { POST_SHEETS } from './PostSheets';
import { useOpenPostsOf } from './queries';

/** A row for each kind of post that a `squad` could make. */
export function PostRows({ match, squad: { teamId, maxPlayers }, now, onOpen }) {
  const { t } = useTranslation();
  const { yesCount } = sideOf(match, teamId);
  const posted = useOpenPostsOf(match.id, teamId).map(({ kind }) => kind);
  const objections = {
    opponent: whyNotWantOpponent(match, now),
    players: whyFrozen(match, now) ?? whyNotWantPlayers(1, { yesCount, maxPlayers }),
  };
  return WANTED_KINDS.filter((kind) => !objections[kind]).map((kind) => (
    <Row
      key={kind}
      icon={KIND_ICONS[kind]}
      title={t(`wanted.ask.${kind}`)}
      subtitle={t(posted.includes(kind) ? 'wanted.ask.posted' : `wanted.ask.${kind}Hint`)}
      onPress={() => onOpen(POST_SHEETS[kind], teamId)}
    />
  ));
}
