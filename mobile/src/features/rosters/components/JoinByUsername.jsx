import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { lookUpSchema } from '#rules/schemas/teams.js';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { LookUpField } from '../../teams/components/LookUpField';
import { useFindTeam, useTeamLookUp } from '../../teams/queries';
import { namesNoTeam } from '../namesNoTeam';
import { NearMisses } from './NearMisses';

/** Finds the team that was typed or pasted, and opens its preview. */
export function JoinByUsername() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const find = useFindTeam();
  // The reply says only how things stood, and the user may leave the team after it.
  const found = useTeamLookUp(find.data?.viewer.status === 'active' ? find.data.username : '').data;
  const form = useWriteForm({
    schema: lookUpSchema,
    defaultValues: { username: '' },
    write: find,
    onSaved(team) {
      if (team.viewer.status === 'active' || !navigation.isFocused()) return;
      leaveFor('JoinTeam', { username: team.username });
    },
  });

  function leaveFor(screen, params) {
    Keyboard.dismiss();
    form.reset();
    find.reset();
    navigation.navigate(screen, params);
  }

  return (
    <Card variant="form">
      <LookUpField
        form={form}
        find={find}
        label={t('joining.byUsername')}
        placeholder={t('joining.example')}
        action={t('joining.join')}
      />
      {namesNoTeam(find.error) && (
        <NearMisses
          text={find.variables.username}
          onPick={({ username }) => leaveFor('JoinTeam', { username })}
        />
      )}
      {found?.viewer.status === 'active' && (
        <Callout
          message={t('joining.alreadyMember')}
          action={{
            title: t('joining.openTeam'),
            onPress: () => leaveFor('TeamDetail', { teamId: found.id }),
          }}
        />
      )}
    </Card>
  );
}
