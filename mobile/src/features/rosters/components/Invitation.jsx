import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRetryable } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';

/**
 * A team's `invitation` to the user, under any `children`. `answer` is a `useAnswerInvitation`.
 * With no invitation it draws only why the user's answer came too late, if it did.
 */
export function Invitation({ team, invitation, answer, guard, children }) {
  const { t } = useTranslation();
  if (!invitation) return <TooLate answer={answer} />;
  const sent = answer.variables?.teamId === team.id ? answer.variables.how : null;
  const button = (how) => ({
    write: true,
    compact: true,
    title: t(`invitations.${how}`),
    label: t(`invitations.${how}Team`, { team: team.name }),
    busy: answer.isPending && sent === how,
    disabled: answer.isPending && sent !== how,
    onPress: () => answer.mutate({ teamId: team.id, how }),
    style: styles.button,
    ...guard,
  });
  return (
    <Card highlighted>
      <View style={styles.words}>
        {children}
        <Text variant={children ? 'body' : 'strong'}>
          {t('invitations.from', { name: invitation.invitedByName })}
        </Text>
        {invitation.replacesName ? (
          <Text color="secondary">
            {t('invitations.takesOver', { name: invitation.replacesName })}
          </Text>
        ) : null}
        <Text variant="caption" color="secondary">
          {t('invitations.until', { at: invitation.expiresAt })}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button variant="danger" icon="close" {...button('decline')} />
        <Button icon="check" {...button('accept')} />
      </View>
      {/* That refusal was of an earlier invitation, or of one about to leave the screen. */}
      {sent && answer.error?.code !== 'invitation_gone' && (
        <Failure error={answer.error} onRetry={answer.retry} />
      )}
    </Card>
  );
}

/** A lost reply is no failure once the invitation has gone: the answer got through. */
export function TooLate({ answer: { error } }) {
  return error && !isRetryable(error) ? <Failure error={error} /> : null;
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
