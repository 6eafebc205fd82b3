import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { whyNotOffer } from '#rules/bookings.js';
import { formatMoney } from '#rules/money.js';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, space, tones } from '../../../theme/tokens';
import { useNow } from '../../../utils/clock';
import { formatTime } from '../../../utils/time';
import { datedUnlessOn, formatSpan } from '../days';

const DAYPARTS = [
  { from: '00:00', name: 'night', icon: 'weather-night' },
  { from: '05:00', name: 'morning', icon: 'weather-sunset-up' },
  { from: '12:00', name: 'afternoon', icon: 'weather-sunny' },
  { from: '17:00', name: 'evening', icon: 'weather-sunset-down' },
];

/** Runs of slots, in order. A ground that is open all night has two that are night. */
function byDaypart(slots) {
  const runs = [];
  for (const slot of slots) {
    const time = formatTime(slot.startAt);
    const part = DAYPARTS.filter(({ from }) => from <= time).at(-1);
    if (runs.at(-1)?.name === part.name) runs.at(-1).slots.push(slot);
    else runs.push({ ...part, slots: [slot] });
  }
  return runs;
}

function describe(t, slot, now) {
  if (slot.bookingId) return { caption: t('grounds.slot.yours'), tone: 'success' };
  const notOffered = whyNotOffer(slot, now);
  if (slot.free && !notOffered) return { caption: formatMoney(slot.price, slot.currency) };
  return { caption: t(`grounds.slot.${notOffered?.code ?? 'taken'}`), disabled: true };
}

/** The slots of `date`'s grid by daypart, each with its price or why it is not on offer. */
export function SlotGrid({ date, slots, onPress }) {
  const { t } = useTranslation();
  const now = useNow();
  return byDaypart(slots).map((run) => (
    <View key={run.slots[0].startAt} style={styles.run}>
      <View style={styles.daypart}>
        <Icon name={run.icon} size={sizes.icon.sm} color={colors.accent} />
        <Text variant="label" color="secondary" level={3}>
          {datedUnlessOn(date, run.slots[0], t(`grounds.daypart.${run.name}`))}
        </Text>
      </View>
      <View style={styles.grid}>
        {run.slots.map((slot) => (
          <Slot
            key={slot.startAt}
            date={date}
            slot={slot}
            onPress={() => onPress(slot)}
            {...describe(t, slot, now)}
          />
        ))}
      </View>
    </View>
  ));
}

function Slot({ date, slot, caption, tone, disabled, onPress }) {
  const { ink, tint } = tones[tone] ?? { ink: 'accent', tint: colors.raised };
  const span = formatSpan(slot);
  return (
    <View style={styles.cell}>
      <Tappable
        label={datedUnlessOn(date, slot, `${span}, ${caption}`)}
        disabled={disabled}
        dimmed={false}
        onPress={onPress}
        style={[styles.slot, disabled ? styles.unavailable : { backgroundColor: tint }]}
      >
        <Text variant="label" color={disabled ? 'muted' : 'text'} center>
          {span}
        </Text>
        <Text variant="caption" color={disabled ? 'muted' : ink} center numberOfLines={2}>
          {caption}
        </Text>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  run: { gap: space.sm },
  daypart: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  slot: {
    flexGrow: 1,
    minHeight: sizes.row,
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.xxs,
    borderRadius: radii.field,
    borderWidth: sizes.hairline,
    borderColor: colors.fieldLine,
  },
  unavailable: { borderColor: colors.line },
});
