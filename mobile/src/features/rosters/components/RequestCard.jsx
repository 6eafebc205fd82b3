import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isName } from '#rules/names.js';
import { errorText } from '../../../api/errors';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { SkillBadge } from '../../../components/SkillBadge';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { usePlaces } from '../../places/queries';
import { MoreMenu } from '../../safety/components/MoreMenu';
import { AskedBadge } from './AskedBadge';
import { PersonLine } from '../../teams/components/PersonLine';
import { ReplaceSheet } from '../../teams/components/ReplaceSheet';

const LOOKS = {
  approving: { tone: 'success', icon: 'timer-sand' },
  approved: { tone: 'success' },
  declining: { tone: 'neutral', icon: 'timer-sand' },
  declined: { tone: 'neutral', icon: 'close-circle-outline' },
  gone: { tone: 'neutral', icon: 'information-outline' },
  tooLate: { tone: 'warning' },
};

/** One of `useRequestList`'s cards. Its outcome takes the place of its buttons. */
export function RequestCard({
  members,
  person,
  lookAlike,
  replaced,
  outcome,
  error,
  decide,
  retry,
}) {
  const { t } = useTranslation();
  const city = usePlaces().nameOf(person.cityId);
  const name = person.displayName;
  const [choosing, setChoosing] = useState(false);
  function approveAs(replaces) {
    setChoosing(false);
    decide('approve', replaces);
  }
  const button = (decision) => ({
    write: true,
    compact: true,
    title: t(`rosters.${decision}`),
    label: t(`rosters.${decision}Name`, { name }),
    style: styles.button,
  });
  return (
    <Card>
      <PersonLine
        person={person}
        trailing={<MoreMenu kind="user" id={person.userId} name={name} />}
      />
      <View style={styles.wrap}>
        {city ? <Badge icon="map-marker" label={city} /> : null}
        <SkillBadge skill={person.skill} />
        <AskedBadge at={person.requestedAt} />
      </View>
      {person.note ? <Text style={styles.note}>{person.note}</Text> : null}
      {outcome ? (
        <Callout
          {...LOOKS[outcome]}
          message={
            outcome === 'tooLate'
              ? errorText(error)
              : t(`rosters.outcome.${outcome}`, {
                  name,
                  replaced: replaced?.displayName,
                  context: replaced && 'replacing',
                })
          }
        />
      ) : (
        <>
          {lookAlike && (
            <Badge
              tone="info"
              icon="swap-horizontal"
              label={t('rosters.replace.maybe', { name: lookAlike.displayName })}
            />
          )}
          <View style={styles.wrap}>
            <Button
              variant="danger"
              icon="close"
              {...button('decline')}
              onPress={() => decide('decline')}
            />
            <Button
              icon="check"
              {...button('approve')}
              onPress={() => (members.some(isName) ? setChoosing(true) : approveAs())}
            />
          </View>
          <Failure error={error} onRetry={retry} />
          {choosing && (
            <ReplaceSheet
              members={members}
              person={person}
              onChoose={approveAs}
              onClose={() => setChoosing(false)}
            />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  note: { paddingLeft: space.md, borderLeftWidth: sizes.ring, borderColor: colors.accentLine },
  button: { flexGrow: 1 },
});
