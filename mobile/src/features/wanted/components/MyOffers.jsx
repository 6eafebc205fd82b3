import { useTranslation } from 'react-i18next';
import { whyNotPair } from '#rules/challenges.js';
import { barsAnother } from '#rules/wanted.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Text } from '../../../components/Text';
import { OFFER_LOOKS } from '../offerLooks';

/** How the user's offers to a post stand, and the way to make one. `write` is a `useOfferStep`. */
export function MyOffers({ post, ledTeams, write, onOffer }) {
  const { t } = useTranslation();
  const withdrawal = (id) => ({
    write: true,
    title: t('wanted.offer.withdraw'),
    busy: write.isPending && write.variables.id === id,
    onPress: () => write.mutate({ id, step: 'withdraw' }),
  });
  // A stand-in who was accepted may since have dropped out.
  const shown = post.myOffers.filter(({ status }) => status !== 'accepted' || post.inMatch);
  return (
    <>
      {shown.map(({ id, status, team }) => {
        const state = t(`wanted.status.${status}`);
        const isWaiting = status === 'waiting';
        return (
          <Callout
            key={id}
            {...OFFER_LOOKS[status]}
            title={team ? t('common.valued', { label: state, value: team.name }) : state}
            message={isWaiting && t('wanted.waitingHint')}
            action={isWaiting && withdrawal(id)}
          />
        );
      })}
      {post.open && <NewOffer post={post} ledTeams={ledTeams} onOffer={onOffer} />}
      {post.open && !post.inMatch && !post.groundId && (
        <Text variant="caption" color="secondary" center>
          {t('wanted.placeLater')}
        </Text>
      )}
    </>
  );
}

function NewOffer({ post, ledTeams, onOffer }) {
  const { t } = useTranslation();
  const held = post.myOffers.filter(barsAnother);
  const button = (teams) => (
    <Button write title={t(`wanted.offer.${post.kind}`)} onPress={() => onOffer({ post, teams })} />
  );
  if (post.kind === 'players') return !post.inMatch && held.length === 0 && button([]);
  if (!ledTeams) return null;

  const fit = ledTeams.filter((team) => !whyNotPair(team, post.team));
  if (fit.length === 0) {
    const sport = t(`terms.sport.${post.sport}`);
    return !post.inMatch && <Callout message={t('wanted.offer.needsTeam', { sport })} />;
  }
  const free = fit.filter(({ id }) => !held.some(({ team }) => team.id === id));
  return free.length > 0 && button(free);
}
