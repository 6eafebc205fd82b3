import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { HiddenBadge } from '../../../components/Hidden';
import { NameCard } from '../../../components/NameCard';
import { TeamLogo } from '../../../components/TeamLogo';
import { usePlaces } from '../../places/queries';
import { fairPlayText } from '../fairPlayText';
import { RoleBadge } from './RoleBadge';

/** A team in a list, with the user's own standing in it. `children` are more badges. */
export function TeamCard({ team, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = usePlaces().nameOf(team.cityId);
  const facts = [
    t(`terms.sport.${team.sport}`),
    city,
    t('teams.memberCount', { count: team.memberCount }),
  ];
  return (
    <NameCard
      picture={<TeamLogo team={team} size="lg" />}
      name={team.name}
      username={team.username}
      facts={facts}
      onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
    >
      {team.hiddenAt && <HiddenBadge />}
      <Standing team={team} />
      <Badge
        icon="handshake"
        label={t('common.valued', {
          label: t('teams.stats.fairPlay'),
          value: fairPlayText(t, team),
        })}
      />
      {children}
    </NameCard>
  );
}

function Standing({ team: { viewer, requestCount } }) {
  const { t } = useTranslation();
  return (
    <>
      {viewer.role ? <RoleBadge role={viewer.role} /> : null}
      {requestCount > 0 && (
        <Badge
          tone="warning"
          icon="account-clock"
          label={t('teams.requestCount', { count: requestCount })}
        />
      )}
    </>
  );
}
