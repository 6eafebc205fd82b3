import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { space } from '../../../theme/tokens';

/** The answers to a challenge or a move. Each of `offered` is a `step` of `write`, with a `Button`'s props. */
export function StepButtons({ offered, write, titleOf }) {
  if (offered.length === 0) return null;
  return (
    <View style={styles.steps}>
      {offered.map(({ step, ...button }) => (
        <Button
          key={step}
          write
          compact
          title={titleOf(step)}
          busy={write.isPending && write.variables.step === step}
          disabled={write.isPending && write.variables.step !== step}
          style={styles.step}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  step: { flexGrow: 1 },
});
