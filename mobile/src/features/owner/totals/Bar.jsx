import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../theme/tokens';

export const BAR_COLORS = { booked: colors.muted, paid: colors.accent };

const percent = (part, whole) => `${Number(whole) ? (100 * part) / whole : 0}%`;

export const mostBooked = (rows) =>
  rows.map(({ booked }) => booked).reduce((a, b) => (Number(b) > Number(a) ? b : a), '0');

/** What was `booked`, as a share of the `most`, with the part that is `paid` filled in. */
export function Bar({ booked, paid, most, upright }) {
  const length = upright ? 'height' : 'width';
  return (
    <View
      style={[
        styles.booked,
        upright ? styles.upright : styles.level,
        { [length]: percent(booked, most) },
      ]}
    >
      <View style={[styles.paid, { [length]: percent(paid, booked) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  booked: { overflow: 'hidden', borderRadius: space.xxs, backgroundColor: BAR_COLORS.booked },
  upright: { justifyContent: 'flex-end' },
  level: { flexDirection: 'row', height: space.sm },
  paid: { backgroundColor: BAR_COLORS.paid },
});
