import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { useNow } from '../../../utils/clock';
import { formatRelative } from '../../../utils/time';
import { usePlaces } from '../../places/queries';
import { PersonLine } from './PersonLine';

/** `decide` is a `useDecideRequest`. */
export function RequestCard({ person, decide }) {
  const { t } = useTranslation();
  const city = usePlaces().nameOf(person.cityId);
  const now = useNow();
  // The app's idea of the server's time can lag, and nobody asks in the future.
  const askedAt = person.requestedAt < now ? person.requestedAt : now;
  const sending = decide.isPending && decide.variables.person.userId === person.userId;
  const button = (decision) => ({
    write: true,
    compact: true,
    title: t(`rosters.${decision}`),
    label: t(`rosters.${decision}Name`, { name: person.displayName }),
    busy: sending && decide.variables.decision === decision,
    disabled: decide.isPending,
    onPress: () => decide.mutate({ person, decision }),
    style: styles.button,
  });
  return (
    <Card>
      <PersonLine person={person} />
      <View style={styles.wrap}>
        {city ? <Badge icon="map-marker" label={city} /> : null}
        <Badge icon="signal-cellular-3" label={t(`terms.skill.${person.skill}`)} />
        <Badge
          icon="clock-outline"
          label={t('rosters.asked', { when: formatRelative(askedAt, now) })}
        />
      </View>
      {person.note ? <Text color="secondary">{person.note}</Text> : null}
      <View style={styles.wrap}>
        <Button variant="danger" icon="close" {...button('decline')} />
        <Button icon="check" {...button('approve')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
