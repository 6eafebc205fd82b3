import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { joinSchema } from '#rules/schemas/teams.js';
import { isRetryable, problemText } from '../../../api/errors';
import { Callout } from '../../../components/Callout';
import { Capsule } from '../../../components/Capsule';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Page } from '../../../components/Page';
import { RefreshFailure } from '../../../components/QueryState';
import { TeamHeader } from '../../teams/components/TeamHeader';
import { useAnswerInvitation, useJoinTeam } from '../joinQueries';
import { Invitation } from './Invitation';
import { JoinPreview } from './JoinPreview';
import { Waiting } from './Waiting';
import { Welcome } from './Welcome';

/** What `value` was before its last change. */
function usePrevious(value) {
  const [{ previous, current }, setPair] = useState({ current: value });
  if (value !== current) setPair({ previous: current, current: value });
  return previous;
}

/** The join screen for a team that was found. It follows the request through to the decision. */
export function JoinForm({ header, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = query.data;
  const { status } = team.viewer;
  const join = useJoinTeam();
  const form = useWriteForm({
    schema: joinSchema,
    defaultValues: { username: team.username, note: '' },
    write: join,
    onSaved: () => form.reset(),
  });
  // How the request went out is no longer news once it is withdrawn or decided.
  const { reset } = join;
  useEffect(() => (status ? reset : undefined), [status, reset]);
  const before = usePrevious(status);
  const answer = useAnswerInvitation();
  const canAsk = !status && !team.invitation && !team.whyNotJoin;
  const { isDirty } = form.formState;
  useDiscardGuard(canAsk && isDirty, form);

  const params = { teamId: team.id };
  const capsule = canAsk ? (
    <>
      <Failure error={join.isError ? form.failure : null} onRetry={form.submit} />
      <Capsule
        title={t('joining.asPlayer')}
        caption={t('joining.needsApproval')}
        action={{ write: true, title: t('joining.ask'), busy: form.busy, onPress: form.submit }}
      />
    </>
  ) : (
    status === 'active' && (
      <Capsule
        title={team.name}
        action={{
          title: t('joining.openTeam'),
          onPress: () => navigation.popTo('TeamDetail', params),
        }}
      />
    )
  );
  // A request whose reply was lost has been sent all the same.
  const sent = join.isSuccess || (join.isError && isRetryable(join.error));
  const declined = before === 'requested' && team.whyNotJoin?.code === 'join_too_soon';
  return (
    <Page header={header} capsule={capsule} onRefresh={query.refetch}>
      <RefreshFailure query={query} />
      <TeamHeader team={team} pictures={{}} />
      {status === 'active' ? (
        <Welcome team={team} justJoined={before !== undefined} />
      ) : (
        <JoinPreview team={team} onOpen={() => navigation.navigate('TeamDetail', params)} />
      )}
      {!status && <Invitation team={team} invitation={team.invitation} answer={answer} />}
      <Waiting team={team} sent={sent} title={t(sent ? 'joining.sent' : 'joining.alreadyAsked')} />
      {!status && team.whyNotJoin && !answer.isError && (
        <Callout
          tone="warning"
          title={declined && t('joining.declined')}
          message={problemText(team.whyNotJoin)}
        />
      )}
      {canAsk && (
        <FormText
          optional
          form={form}
          name="note"
          label={t('joining.note')}
          placeholder={t('joining.noteExample')}
          max={MAX_LENGTH.note}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
      )}
    </Page>
  );
}
