import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '#rules/money.js';
import { ANSWERS } from '#rules/ready.js';
import { endsStandIn } from '#rules/stand-ins.js';
import { useOnline } from '../../../api/online';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { colors, sizes } from '../../../theme/tokens';
import { ANSWER_LOOKS } from '../fixture';
import { nameOf, termsOf } from '../squad';
import { useAcceptsCost } from '../useAcceptsCost';
import { useTap } from '../useTaps';
import { SquadRow } from './SquadRow';

// The rows of a leader's own squad. Each calls `onTap` just before it changes anything.

const OUTLINES = {
  yes: 'check-circle-outline',
  maybe: 'help-circle-outline',
  no: 'close-circle-outline',
};

/** Yes, Maybe or No for someone else, in one tap. */
export function AnswerRow({ match, member, now, onTap }) {
  const { t } = useTranslation();
  const sent = useTap(match, 'answer', member.userId);
  const ifAccepted = useAcceptsCost(match);
  const name = nameOf(t, member);

  function set(state) {
    const after = { teamId: member.teamId, state };
    const isLeaving = member.standIn && endsStandIn(state);
    onTap();
    ifAccepted({ before: member, after, name, isLeaving }, () => sent.send(after));
  }

  return (
    <SquadRow member={member} now={now} sent={sent} onRetry={() => set(sent.tap.state)}>
      <View role="radiogroup" aria-label={t('squad.row.answerFor', { name })} style={styles.marks}>
        {ANSWERS.map((state) => (
          <Mark
            key={state}
            role="radio"
            label={t('squad.row.answer', { state: t(`terms.answer.${state}`), name })}
            checked={member.state === state}
            look={ANSWER_LOOKS[state]}
            outline={OUTLINES[state]}
            onPress={() => set(state)}
          />
        ))}
      </View>
    </SquadRow>
  );
}

export function PaymentRow({ match, member, now, onTap }) {
  const { t } = useTranslation();
  const sent = useTap(match, 'paid', member.userId);
  const { share, currency } = termsOf(match, member.teamId);

  function set(paid) {
    onTap();
    sent.send({ teamId: member.teamId, paid });
  }

  const owes = t('squad.paid.no', { share: formatMoney(share, currency) });
  return (
    <SquadRow
      member={member}
      now={now}
      sent={sent}
      caption={member.paid ? t('squad.paid.yes') : owes}
      onRetry={() => set(sent.tap.paid)}
    >
      <Mark
        role="checkbox"
        label={t('squad.paid.label', { name: nameOf(t, member) })}
        checked={member.paid}
        look={{ icon: 'checkbox-marked', tone: 'success' }}
        outline="checkbox-blank-outline"
        onPress={() => set(!member.paid)}
      />
    </SquadRow>
  );
}

function Mark({ checked, look, outline, ...props }) {
  const online = useOnline();
  return (
    <Tappable aria-checked={checked} disabled={!online} style={styles.mark} {...props}>
      <Icon
        name={checked ? look.icon : outline}
        size={checked ? sizes.icon.lg : sizes.icon.md}
        color={colors[checked ? look.tone : 'muted']}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row' },
  mark: { alignItems: 'center', justifyContent: 'center' },
});
