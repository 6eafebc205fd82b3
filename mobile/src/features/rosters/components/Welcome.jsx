import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Section } from '../../../components/Section';
import { useNow } from '../../../utils/clock';
import { MatchCard } from '../../matches/components/MatchCard';
import { useMyMatchesWith } from '../../matches/queries';

/** What a member sees on the join screen: that they are in, and the matches to answer for. */
export function Welcome({ team, justJoined }) {
  const { t } = useTranslation();
  const now = useNow();
  const matches = useMyMatchesWith(team.id);
  return (
    <>
      {justJoined ? (
        <Callout
          tone="success"
          icon="party-popper"
          title={t('joining.approved')}
          message={t('joining.approvedHint', { team: team.name })}
        />
      ) : (
        <Callout message={t('joining.alreadyMember')} />
      )}
      {matches.length > 0 && (
        <Section title={t('joining.canYouPlay')} count={matches.length}>
          {matches.map((match) => (
            <MatchCard key={match.id} match={match} list={matches} now={now} />
          ))}
        </Section>
      )}
    </>
  );
}
