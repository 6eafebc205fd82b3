import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { consequencesOf } from '#rules/consequences.js';
import { isName } from '#rules/names.js';
import { whyNotLeave } from '#rules/roster.js';
import { useMe } from '../../../api/me';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { useAskThenWrite } from '../../../components/useAskThenWrite';
import { useEndMembership } from '../queries';
import { HandOverSheet } from './HandOverSheet';

/** A member's way out. A captain is led through the hand-over first. */
export function LeaveTeam({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useAskThenWrite();
  const userId = useMe().id;
  const [handingOver, setHandingOver] = useState(false);
  const leave = useEndMembership(team.id, () => {
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Teams' });
  });

  function question(outcome) {
    const words = outcome === 'archived' ? 'rosters.archive' : 'rosters.leave';
    const context = team.members.some(isName) ? 'names' : undefined;
    return {
      title: t(`${words}.question`, { team: team.name }),
      message: t(`${words}.consequence`, { context }),
      confirmTitle: t(`${words}.confirm`),
      cancelTitle: t('rosters.leave.stay'),
      danger: true,
    };
  }

  async function askToLeave() {
    const shown = consequencesOf.leaving(team.members);
    await ask({ write: leave, input: { userId }, shown, question });
    setHandingOver(false);
  }

  const mustHandOver = Boolean(whyNotLeave({ members: team.members, userId }));
  return (
    <>
      <Failure error={leave.error} onRetry={leave.retry} />
      <Button
        write
        variant="danger"
        icon="logout"
        title={t('rosters.leave.title')}
        busy={leave.isPending}
        onPress={mustHandOver ? () => setHandingOver(true) : askToLeave}
      />
      {handingOver && (
        <HandOverSheet team={team} onDone={askToLeave} onClose={() => setHandingOver(false)} />
      )}
    </>
  );
}
