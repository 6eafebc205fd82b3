import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { EmptyLine } from './EmptyLine';

/** One line, but for a brand-new user. An owner or a booker may never want a team. */
export function NoMatches({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  const start = { title: t('home.noTeam.action'), onPress: () => navigation.navigate('Teams') };
  const isBrandNew = role !== 'owner' && home.bookings.length === 0;
  return (
    <Card variant="rows">
      {home.teamCount > 0 ? (
        <EmptyLine icon="calendar-blank-outline" title={t('home.noMatches')} />
      ) : isBrandNew ? (
        <EmptyState
          icon="account-group"
          title={t('home.noTeam.title')}
          hint={t('home.noTeam.hint')}
          action={{ ...start, variant: 'primary' }}
        />
      ) : (
        <EmptyLine icon="account-group" {...start} />
      )}
    </Card>
  );
}
