import { useTranslation } from 'react-i18next';
import { CappedList } from '../../../components/CappedList';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { Section } from '../../../components/Section';
import { useTapGuard } from '../../../components/useTapGuard';
import { PersonLine } from '../../teams/components/PersonLine';
import { SentInvitation } from '../../teams/components/SentInvitation';
import { useInvited, useWithdrawInvitation } from '../../teams/invitationQueries';

/** For leaders: who has been invited, and has yet to answer. */
export function InvitedList({ teamId }) {
  const { t } = useTranslation();
  const { items } = useInvited(teamId);
  // The next card takes the place of one that is withdrawn.
  const guard = useTapGuard(items.length);
  if (items.length === 0) return null;
  return (
    <Section title={t('invitations.title')} count={items.length}>
      <CappedList
        items={items}
        renderItem={(person) => (
          <InvitedCard key={person.userId} teamId={teamId} person={person} guard={guard} />
        )}
      />
    </Section>
  );
}

function InvitedCard({ teamId, person, guard }) {
  const withdraw = useWithdrawInvitation(teamId, person);
  return (
    <Card>
      <PersonLine person={person} />
      <SentInvitation person={person} withdraw={withdraw} guard={guard} />
      <Failure error={withdraw.error} onRetry={withdraw.retry} />
    </Card>
  );
}
