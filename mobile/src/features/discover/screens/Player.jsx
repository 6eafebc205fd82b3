import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ProfileCard } from '../../profile/components/ProfileCard';
import { TeamRow } from '../../teams/components/TeamRow';
import { usePlayer } from '../queries';

export function Player({ navigation, route }) {
  const { t } = useTranslation();
  const query = usePlayer(route.params.userId);
  return (
    <Page header={<Header back title={t('discover.player')} />} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(player) => (
          <>
            <ProfileCard user={player} />
            <Section title={t('discover.teams.title')} count={player.teams.length}>
              <Card variant="rows">
                {player.teams.map((team) => (
                  <TeamRow
                    key={team.id}
                    team={team}
                    role={team.role}
                    onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
                  />
                ))}
                {player.teams.length === 0 && (
                  <Row tone="neutral" icon="shield-outline" title={t('discover.noTeams')} />
                )}
              </Card>
            </Section>
          </>
        )}
      </QueryState>
    </Page>
  );
}
