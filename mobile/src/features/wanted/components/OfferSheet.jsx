import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { offerSchema } from '#rules/schemas/wanted.js';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { ClashWarning } from '../../matches/components/ClashWarning';
import { MyClashes } from '../../matches/components/MyClashes';
import { TeamChips } from '../../matches/components/TeamChips';
import { useClashes } from '../../matches/useClashes';
import { useAskForNotifications } from '../../notices/permission';
import { useMakeOffer } from '../queries';

/** Offers the user to a post or, where it needs an opponent, one of their `teams`. */
export function OfferSheet({ post, teams, onClose }) {
  const { t } = useTranslation();
  const askForNotifications = useAskForNotifications();
  const [teamId, setTeamId] = useState(teams[0]?.id);
  const form = useWriteForm({
    schema: offerSchema,
    defaultValues: { note: '' },
    write: useMakeOffer(post.matchId),
    prepare: ({ note }) => ({ note, teamId, forTeamId: post.teamId }),
    onSaved() {
      askForNotifications();
      onClose();
    },
  });
  const close = useCloseGuard(form.formState.isDirty, onClose, form);
  const clashes = useClashes({ id: post.matchId, startAt: post.startAt }, []);
  const names = { team: post.team.name, ours: teams.find(({ id }) => id === teamId)?.name };
  return (
    <Sheet visible title={t(`wanted.offer.${post.kind}`)} onClose={close}>
      <Text color="secondary">{t(`wanted.offer.${post.kind}Hint`, names)}</Text>
      <TeamChips teams={teams} value={teamId} onChange={setTeamId} />
      <FormText
        form={form}
        name="note"
        label={t('wanted.note')}
        placeholder={t(`wanted.offer.${post.kind}Example`)}
        max={MAX_LENGTH.note}
        multiline
        optional
      />
      {teamId ? (
        <ClashWarning teamId={teamId} matchId={post.matchId} startAt={post.startAt} />
      ) : (
        <MyClashes matches={clashes} />
      )}
      <Failure error={form.failure} onRetry={form.submit} />
      <Button write title={t('wanted.offer.send')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
