import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/Confirm';
import { Row } from '../../../components/Row';
import { TeamLogo } from '../../../components/TeamLogo';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { StepButtons } from '../../matches/components/StepButtons';

/** An offer that waits for a leader. Its top opens the team or the player. `write` is a `useOfferStep`. */
export function OfferCard({ offer, kind, write }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { id, team, userId, displayName } = offer;
  const name = team?.name ?? displayName;
  const facts = [
    t('common.username', { username: (team ?? offer).username }),
    t(`terms.skill.${offer.skill}`),
  ];
  const openPlayer = () => navigation.navigate('Player', { userId });

  async function decide(step) {
    const agreed = await confirm({
      title: t(`wanted.${step}Title`, { name }),
      message: t(`wanted.${step}Message`, { context: kind }),
      confirmTitle: t(`wanted.${step}`),
      danger: step === 'decline',
    });
    if (agreed) write.mutate({ id, step, name });
  }
  const button = (step, look) => ({
    step,
    label: t(`wanted.${step}Name`, { name }),
    busy: write.isPending && write.variables.id === id && write.variables.step === step,
    disabled: write.isPending,
    onPress: () => decide(step),
    ...look,
  });

  return (
    <Card variant="rows">
      <Row
        leading={team ? <TeamLogo team={team} /> : <Avatar name={name} url={offer.avatarUrl} />}
        title={name}
        subtitle={facts.join(t('teams.separator'))}
        onPress={team ? () => navigation.navigate('TeamDetail', { teamId: team.id }) : openPlayer}
      />
      <View style={styles.body}>
        {offer.note ? <Text>{offer.note}</Text> : null}
        <StepButtons
          offered={[
            button('decline', { variant: 'danger', icon: 'close' }),
            button('accept', { icon: 'check' }),
          ]}
          write={write}
          titleOf={(step) => t(`wanted.${step}`)}
        />
        {team && (
          <Button
            compact
            variant="quiet"
            title={t('wanted.sentBy', { name: displayName })}
            onPress={openPlayer}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingBottom: space.sm },
});
