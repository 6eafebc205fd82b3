import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';

export function NoMatches({ teamCount, ledTeamCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [lack, icon, nextRoute] =
    teamCount === 0
      ? ['noTeam', 'account-group', 'Teams']
      : ['noMatches', 'calendar-blank-outline', 'ChallengeComposer'];
  const onlyPlays = teamCount > 0 && ledTeamCount === 0;
  const action = {
    title: t(`home.${lack}.action`),
    variant: 'primary',
    onPress: () => navigation.navigate(nextRoute),
  };
  return (
    <Card variant="rows">
      <EmptyState
        icon={icon}
        title={t(`home.${lack}.title`)}
        hint={t(onlyPlays ? 'home.noMatches.playerHint' : `home.${lack}.hint`)}
        action={onlyPlays ? null : action}
      />
    </Card>
  );
}
