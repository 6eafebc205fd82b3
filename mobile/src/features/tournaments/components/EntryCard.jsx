import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { space } from '../../../theme/tokens';
import { Entrant } from './Entrant';

/**
 * A team above the `steps` that can be taken for it: each a `Button`'s props, with the `name` of its
 * words in `tournaments.step`. `guard` is a `useTapGuard`.
 */
export function EntryCard({ team, steps, guard, highlighted, ...row }) {
  const { t } = useTranslation();
  return (
    <Card variant="rows" highlighted={highlighted}>
      <Entrant team={team} {...row} />
      <View style={styles.steps}>
        {steps.map(({ name, ...button }) => {
          const title = t(`tournaments.step.${name}`);
          const label = t('tournaments.stepFor', { step: title, team: team.name });
          const props = { title, label, ...button, ...guard };
          return <Button key={name} write compact style={styles.step} {...props} />;
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  step: { flexGrow: 1 },
});
