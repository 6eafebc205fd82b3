import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { INVITATION_LIFETIME } from '#rules/limits.js';
import { lookUpSchema } from '#rules/schemas/teams.js';
import { DAY } from '#rules/time.js';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { usePlaces } from '../../places/queries';
import { useFindPlayer } from '../invitationQueries';
import { InviteButton } from './InviteButton';
import { LookUpField } from './LookUpField';
import { PersonLine } from './PersonLine';

/** A sheet that shows whom a username names before inviting them, as a slip would let a stranger in. */
export function InviteByUsername({ team, onClose }) {
  const { t } = useTranslation();
  const find = useFindPlayer();
  const form = useWriteForm({
    schema: lookUpSchema,
    defaultValues: { username: '' },
    write: find,
    onSaved: () => Keyboard.dismiss(),
  });
  return (
    <Sheet visible title={t('invitations.byUsername')} onClose={onClose}>
      <Text color="secondary">
        {t('invitations.explained', { days: INVITATION_LIFETIME / DAY })}
      </Text>
      <LookUpField
        autoFocus
        form={form}
        find={find}
        label={t('invitations.username')}
        placeholder={t('invitations.example')}
        action={t('invitations.find')}
      />
      {find.data && <Found key={find.data.id} team={team} player={find.data} />}
    </Sheet>
  );
}

function Found({ team, player }) {
  const person = { ...player, userId: player.id };
  const city = usePlaces().nameOf(player.cityId);
  return (
    <Card>
      <PersonLine person={person}>
        {city ? <Badge icon="map-marker" label={city} /> : null}
      </PersonLine>
      <InviteButton team={team} person={person} />
    </Card>
  );
}
