import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { lookUpSchema } from '#rules/schemas/teams.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { VERBATIM } from '../../../components/form/TextField';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { space } from '../../../theme/tokens';
import { useJoinTeam, useMyRequests } from '../queries';

export function JoinByUsername() {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(null);
  const form = useWriteForm({
    schema: lookUpSchema,
    defaultValues: { username: '' },
    write: useJoinTeam(),
    onSaved(reply) {
      setOutcome(reply);
      form.reset();
      Keyboard.dismiss();
    },
  });
  function submit() {
    setOutcome(null);
    form.submit();
  }
  return (
    <Card variant="form">
      <FormText
        form={form}
        name="username"
        label={t('rosters.joinByUsername')}
        icon="at"
        placeholder={t('rosters.usernameExample')}
        autoComplete="off"
        enterKeyHint="send"
        onChangeText={() => setOutcome(null)}
        onSubmitEditing={submit}
        trailing={
          <Button
            write
            compact
            variant="secondary"
            title={t('rosters.join')}
            busy={form.busy}
            onPress={submit}
            style={styles.join}
          />
        }
        {...VERBATIM}
      />
      <Failure error={form.failure} onRetry={submit} />
      {outcome && <Outcome {...outcome} />}
    </Card>
  );
}

function Outcome({ teamId, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = useMyRequests();
  if (status === 'active') {
    const onPress = () => navigation.navigate('TeamDetail', { teamId });
    const action = { title: t('rosters.openTeam'), onPress };
    return <Callout message={t('rosters.alreadyMember')} action={action} />;
  }
  // The tab stays mounted, so the message has to go once the request is decided.
  const current = requests.isSuccess && requests.isFetchedAfterMount;
  if (current && !requests.data.some((team) => team.id === teamId)) return null;
  return <Callout tone="success" title={t('rosters.sent')} message={t('rosters.sentHint')} />;
}

const styles = StyleSheet.create({
  join: { marginRight: space.xxs - space.md, paddingHorizontal: space.lg },
});
