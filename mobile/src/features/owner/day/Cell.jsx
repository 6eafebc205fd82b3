import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoney } from '#rules/money.js';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { TIGHT_TEXT_SCALE, colors, radii, sizes, space, tones } from '../../../theme/tokens';
import { formatSpan } from '../../grounds/days';

const OUTCOME_TONES = { paid: 'success', no_show: 'error' };
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

function describe(t, { booking, block, price, endAt }, currency, now) {
  if (booking) {
    // Once it is over, what the owner needs to see is that the money has not come.
    const outcome = booking.outcome ?? (endAt <= now ? 'none' : null);
    return {
      title: booking.booker.displayName ?? t('terms.deletedUser'),
      note: outcome && t(`bookings.outcome.${outcome}`),
      tone: OUTCOME_TONES[outcome] ?? 'accent',
    };
  }
  if (block) return { title: t('owner.slot.blocked'), note: block.reason, tone: 'neutral' };
  if (endAt <= now) return { title: t('owner.slot.over'), isOver: true };
  return { title: t('owner.slot.free'), note: formatMoney(price, currency) };
}

/** A booking, a block or a free slot. `day` names its date, if that is not the sheet's. */
export function Cell({ cell, court, offsets, day, now, onPress }) {
  const { t } = useTranslation();
  const { title, note, tone, isOver } = describe(t, cell, court.currency, now);
  const { ink = 'muted', tint } = tones[tone] ?? {};
  const top = offsets.get(cell.startAt);
  const span = formatSpan(cell);
  return (
    <Tappable
      label={[title, note, span, day, court.name].filter(Boolean).join(', ')}
      disabled={isOver}
      dimmed={false}
      onPress={onPress}
      style={[
        styles.cell,
        { top, height: offsets.get(cell.endAt) - top - space.xs },
        tone && [styles.taken, { backgroundColor: tint, borderLeftColor: colors[ink] }],
      ]}
    >
      <Text variant="label" color={tone ? 'text' : 'muted'} {...ONE_LINE}>
        {title}
      </Text>
      {!isOver && (
        <Text variant="caption" color={ink} {...ONE_LINE}>
          {note ?? span}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    left: 0,
    right: space.xs,
    justifyContent: 'center',
    paddingLeft: space.sm,
    paddingRight: space.xxs,
    borderRadius: radii.badge,
    borderWidth: sizes.hairline,
    borderColor: colors.fieldLine,
  },
  taken: { borderLeftWidth: sizes.ring },
});
