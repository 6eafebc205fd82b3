import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { formatWhen } from '../../../utils/time';
import { placeOf } from '../../grounds/placeOf';

/** When and where a match is played or proposed, with its format and note if it has them. */
export function Facts({ at, now, terms }) {
  const { t } = useTranslation();
  const { format, note } = terms;
  const place = placeOf(terms);
  return (
    <View style={styles.facts}>
      <Fact icon="calendar-clock" variant="strong" text={formatWhen(at, now)} />
      <Fact
        icon="map-marker-outline"
        color={place ? 'text' : 'muted'}
        text={place ?? t('matches.noLocation')}
      />
      {format ? <Fact icon="whistle-outline" text={format} /> : null}
      {note ? <Fact icon="message-text-outline" color="secondary" text={note} /> : null}
    </View>
  );
}

export function Fact({ icon, text, as: Words = Text, ...look }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={sizes.icon.sm} color={colors.muted} style={styles.icon} />
      <Words style={styles.text} {...look}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm },
  fact: { flexDirection: 'row', gap: space.sm },
  icon: { marginTop: sizes.hairline },
  text: { flex: 1 },
});
