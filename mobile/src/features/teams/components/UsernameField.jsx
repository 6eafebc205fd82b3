import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { USERNAME_LENGTH } from '#rules/limits.js';
import { problem } from '#rules/problems.js';
import { cleanUsername, isUsername } from '#rules/usernames.js';
import { Button } from '../../../components/Button';
import { TextField, VERBATIM } from '../../../components/form/TextField';
import { Icon } from '../../../components/Icon';
import { colors, sizes, space } from '../../../theme/tokens';
import { useDebounced } from '../../../utils/useDebounced';
import { useUsernameCheck } from '../queries';

/** The username of a team form, checked at each pause. The check advises and never blocks. */
export function UsernameField({ form }) {
  const { t } = useTranslation();
  const { control, owner, busy } = form;
  const { field, fieldState } = useController({ control, name: 'username' });
  const sport = useWatch({ control, name: 'sport' });
  const username = cleanUsername(field.value);
  const paused = useDebounced(username) === username;
  // The try that is on its way may hold the username, and that is no reason to call it taken.
  const worthChecking = isUsername(username) && username !== owner?.username && !busy;
  const check = useUsernameCheck(username, {
    ownerId: owner?.id,
    sport,
    enabled: paused && worthChecking,
  });
  const { available, whyNot, alternatives = [] } = (worthChecking && check.data) || {};

  const malformed = paused && username !== '' && !isUsername(username);
  const error =
    fieldState.error?.message ??
    (malformed ? problem('bad_username', USERNAME_LENGTH) : null) ??
    whyNot;
  const free = available && !error;

  function choose(text) {
    form.onUsernameChosen?.(text);
    field.onChange(text);
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={field.ref}
        label={t('teams.form.username')}
        icon="at"
        value={field.value}
        onChangeText={choose}
        onBlur={field.onBlur}
        placeholder={t('teams.form.usernameExample')}
        hint={
          free ? t('teams.form.free', { username }) : t('teams.form.usernameHint', USERNAME_LENGTH)
        }
        error={error}
        trailing={<Mark checking={check.isLoading} free={free} />}
        autoComplete="off"
        {...VERBATIM}
      />
      {alternatives.length > 0 && (
        <View role="group" aria-label={t('teams.form.alternatives')} style={styles.alternatives}>
          {alternatives.map((other) => (
            <Button
              key={other}
              compact
              variant="secondary"
              title={t('common.username', { username: other })}
              label={t('teams.form.useAlternative', { username: other })}
              onPress={() => choose(other)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function Mark({ checking, free }) {
  const { t } = useTranslation();
  if (free) return <Icon name="check-circle" size={sizes.icon.sm} color={colors.success} />;
  if (!checking) return null;
  return <ActivityIndicator aria-label={t('teams.form.checking')} color={colors.muted} />;
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
