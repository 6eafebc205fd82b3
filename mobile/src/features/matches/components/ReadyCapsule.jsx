import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { verdictOf } from '#rules/line-up.js';
import { isReady, whyNotReady } from '#rules/ready.js';
import { sideOf } from '#rules/sides.js';
import { problemText } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { Capsule } from '../../../components/Capsule';
import { Sheet } from '../../../components/Sheet';
import { useTapGuard } from '../../../components/useTapGuard';
import { colors, radii } from '../../../theme/tokens';
import { teamOf } from '../fixture';
import { useTap } from '../useTaps';
import { shortfallAction } from '../wanted/PostSheets';
import { Meter } from './Meter';
import { NextStep } from './NextStep';
import { NotSent } from './NotSent';

/** A leader's Ready. When short it says why, and calls `onDoubt` in case a yes has been missed. */
export function ReadyCapsule({ match, teamId, now, onDoubt, onOpen }) {
  const { t } = useTranslation();
  const sent = useTap(match, 'ready');
  const [asked, setAsked] = useState(false);
  const ready = isReady(match, teamId);
  const yesCount = sideOf(match, teamId).yesCount;
  const objection = whyNotReady({ match, yesCount, now });
  if (asked && !objection) setAsked(false);
  // Take back replaces Ready under the finger.
  const guard = useTapGuard(ready);

  // A yes can go while Ready is on its way, and the refusal is then explained in the same way.
  const refused = Boolean(objection) && sent.error?.code === objection.code;
  useEffect(() => {
    if (!refused) return;
    setAsked(true);
    sent.dismiss();
  }, [refused, sent]);

  function press() {
    if (ready || !objection) return sent.send({ teamId, ready: !ready });
    setAsked(true);
    onDoubt();
  }

  const findPlayers = shortfallAction(t, match, teamId, (...sheet) => {
    setAsked(false);
    onOpen(...sheet);
  });
  const takeBack = { title: t('matches.ready.takeBack'), label: t('matches.ready.takeBackLabel') };
  const mark = { title: t('matches.ready.mark'), icon: 'check-decagram' };
  return (
    <>
      {sent.error && !refused && (
        <View style={styles.backing}>
          <NotSent
            what={sent.tap.ready ? mark.title : takeBack.label}
            error={sent.error}
            onRetry={() => sent.send(sent.tap)}
          />
        </View>
      )}
      <Capsule
        title={t(`matches.verdict.${verdictOf(match, teamId)}`)}
        caption={sent.status === 'sending' ? t('matches.tap.sending') : teamOf(match, teamId).name}
        action={{
          ...(ready ? takeBack : mark),
          variant: ready || objection ? 'neutral' : 'primary',
          write: true,
          onPress: press,
          ...guard,
        }}
      />
      {asked && objection && (
        <Sheet visible title={problemText(objection)} onClose={() => setAsked(false)}>
          <Meter match={match} teamId={teamId} />
          <NextStep match={match} teamId={teamId} now={now} />
          {findPlayers && <Button compact variant="secondary" {...findPlayers} />}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The message floats over the page, and its own tint is see-through.
  backing: { borderRadius: radii.field, backgroundColor: colors.sheet },
});
