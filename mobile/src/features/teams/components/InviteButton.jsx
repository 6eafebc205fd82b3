import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isName } from '#rules/names.js';
import { isLeader, roleOf } from '#rules/roster.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { useTapGuard } from '../../../components/useTapGuard';
import { useInvite, useInvited, useWithdrawInvitation } from '../invitationQueries';
import { useTeam } from '../queries';
import { ReplaceSheet } from './ReplaceSheet';
import { SentInvitation } from './SentInvitation';

/**
 * Lets a leader of `team`, `{id, name}`, invite a `person`, `{userId, username, displayName}`, and
 * then follows the invitation live. `title` words the button.
 */
export function InviteButton({ team: { id: teamId, name }, person, title }) {
  const { t } = useTranslation();
  const query = useTeam(teamId);
  const { members = [], requests = [], viewer } = query.data ?? {};
  const isThem = ({ userId }) => userId === person.userId;
  const invited = useInvited(teamId).items.find(isThem);
  const invite = useInvite(teamId, person);
  const withdraw = useWithdrawInvitation(teamId, person);
  const [choosing, setChoosing] = useState(false);
  const isInvited = Boolean(invited);
  // Invite and Withdraw take each other's place, and a failure of one must not greet the other.
  const guard = useTapGuard(isInvited);
  const { reset } = isInvited ? invite : withdraw;
  useEffect(() => void reset(), [reset]);

  function send(replaces) {
    setChoosing(false);
    invite.mutate(replaces);
  }

  if (roleOf(members, person.userId)) {
    return <Callout tone="success" message={t('invitations.onRoster', { team: name })} />;
  }
  if (viewer && !isLeader(viewer.role)) return null;
  if (invited) {
    return (
      <>
        <SentInvitation person={invited} withdraw={withdraw} guard={guard} />
        <Failure error={withdraw.error} onRetry={withdraw.retry} />
      </>
    );
  }
  return (
    <>
      <Button
        write
        compact
        icon="account-plus"
        title={
          requests.some(isThem)
            ? t('invitations.letIn')
            : (title ?? t('invitations.invite', { team: name }))
        }
        busy={invite.isPending}
        // Without the roster, it cannot ask whether they are one of its names.
        disabled={!viewer}
        onPress={() => (members.some(isName) ? setChoosing(true) : send())}
        {...guard}
      />
      {!viewer && <Failure error={query.error} onRetry={query.refetch} />}
      <Failure error={invite.error} onRetry={invite.retry} />
      {choosing && (
        <ReplaceSheet
          inviting
          members={members}
          person={person}
          onChoose={send}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
