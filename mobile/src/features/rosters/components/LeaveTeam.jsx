import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { whyNotLeave } from '#rules/roster.js';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { useMe } from '../../profile/queries';
import { useEndMembership } from '../queries';
import { HandOverSheet } from './HandOverSheet';

/** A member's way out. A captain is led through the hand-over first. */
export function LeaveTeam({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const userId = useMe().id;
  const [handingOver, setHandingOver] = useState(false);
  const leave = useEndMembership(team.id, () => {
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Teams' });
  });

  async function askToLeave() {
    const words = team.members.length === 1 ? 'rosters.archive' : 'rosters.leave';
    const agreed = await confirm({
      title: t(`${words}.question`, { team: team.name }),
      message: t(`${words}.consequence`),
      confirmTitle: t(`${words}.confirm`),
      cancelTitle: t('rosters.leave.stay'),
      danger: true,
    });
    setHandingOver(false);
    if (agreed) leave.mutate({ userId });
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
