import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLeader } from '#rules/roster.js';
import { errorText, isRetryable } from '../../../api/errors';
import { useMe } from '../../../api/me';
import { useOnline } from '../../../api/online';
import { Avatar } from '../../../components/Avatar';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { formatWhen } from '../../../utils/time';
import { nameOf, nth } from '../squad';

/** Who gave a member's answer or when, or else why there is none. */
function originOf(t, member, myId, now) {
  const { state, setBy, setByName, earlierState } = member;
  if (setBy === myId) return t('squad.row.setByMe');
  if (setBy) return t('squad.row.setBy', { name: setByName ?? t('terms.deletedUser') });
  if (member.byLink) return t('squad.row.byLink', { when: formatWhen(member.updatedAt, now) });
  if (state) return member.updatedAt && formatWhen(member.updatedAt, now);
  if (earlierState) return t('squad.row.earlier', { state: t(`terms.answer.${earlierState}`) });
  return t(member.hasAccount ? 'squad.row.silent' : 'squad.row.nameOnly');
}

/**
 * One member of a line-up. A leader's row has controls as `children`, their tap's standing as `sent`,
 * and perhaps a `caption` of its own. That caption is one line, so that no tap moves the rows below.
 */
export function SquadRow({ member, now, sent, caption, onRetry, children }) {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const { userId, role, state, waiting, position, paid, note } = member;
  const name = nameOf(t, member);
  const { status, error } = sent ?? {};
  const canRetry = Boolean(error) && isRetryable(error);
  const standing = status && t(`matches.tap.${status}`);
  const facts = [
    waiting && t('squad.row.waiting', { nth: nth(t, position) }),
    member.standIn && t('standIns.label'),
    !children && isLeader(role) && t(`terms.teamRole.${role}`),
    !children && paid && t('squad.paid.yes'),
    caption ?? originOf(t, member, me.id, now),
  ];
  const parts = [standing, ...(error ? [canRetry && t('common.retry')] : facts)];
  const Words = canRetry ? Tappable : View;
  const retry = { label: t('squad.row.retry', { name }), disabled: !online, onPress: onRetry };
  return (
    <View>
      <View style={styles.row}>
        <View>
          <Avatar name={member.displayName} url={member.avatarUrl} size="xs" />
          {state === 'yes' && (
            <View aria-hidden style={[styles.number, waiting && styles.waiting]}>
              <Text variant="caption" color="onAccent" allowFontScaling={false}>
                {position}
              </Text>
            </View>
          )}
        </View>
        <Words accessible style={styles.words} {...(canRetry && retry)}>
          <Text variant="strong">{userId === me.id ? t('squad.row.you', { name }) : name}</Text>
          <Text
            aria-live={status ? 'polite' : undefined}
            variant="caption"
            color={error ? 'error' : 'muted'}
            numberOfLines={children ? 1 : undefined}
          >
            {parts.filter(Boolean).join(t('squad.row.separator'))}
          </Text>
        </Words>
        {children}
      </View>
      {note ? (
        <Text color="secondary" style={styles.below}>
          {t('squad.row.note', { note })}
        </Text>
      ) : null}
      {error && !canRetry ? (
        <Text role="alert" color="error" style={styles.below}>
          {errorText(error)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: {
    flex: 1,
    minHeight: sizes.target + space.xs,
    justifyContent: 'center',
    marginLeft: space.md,
    paddingVertical: space.xs,
  },
  number: {
    position: 'absolute',
    right: -space.sm,
    bottom: -space.xs,
    minWidth: space.lg,
    alignItems: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  waiting: { backgroundColor: colors.warning },
  below: { marginLeft: sizes.avatar.xs + space.md, marginRight: space.md, marginBottom: space.sm },
});
