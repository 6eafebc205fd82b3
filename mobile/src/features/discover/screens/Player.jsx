import { useTranslation } from 'react-i18next';
import { whyNotBlock } from '#rules/blocking.js';
import { useMe } from '../../../api/me';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { hasData, QueryState } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ProfileCard } from '../../profile/components/ProfileCard';
import { BlockPerson } from '../../safety/components/BlockPerson';
import { MoreMenu } from '../../safety/components/MoreMenu';
import { useIsBlocked } from '../../safety/queries';
import { TeamRow } from '../../teams/components/TeamRow';
import { InviteToTeam } from '../components/InviteToTeam';
import { usePlayer } from '../queries';

export function Player({ navigation, route }) {
  const { t } = useTranslation();
  const query = usePlayer(route.params.userId);
  const me = useMe();
  const isBlocked = useIsBlocked(route.params.userId).data;
  const more = hasData(query) && !whyNotBlock(me.id, query.data.id) && (
    <MoreMenu kind="user" id={query.data.id} name={query.data.displayName} />
  );
  return (
    <Page
      header={<Header back title={t('discover.player')} actions={more} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(player) => (
          <>
            <ProfileCard user={player} />
            {isBlocked ? (
              <BlockPerson key={player.id} id={player.id} name={player.displayName} />
            ) : (
              <InviteToTeam key={player.id} player={player} />
            )}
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
