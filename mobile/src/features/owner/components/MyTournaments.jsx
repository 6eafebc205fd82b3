import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { TournamentCard } from '../../tournaments/components/TournamentCard';
import { useTournaments } from '../../tournaments/queries';

export function MyTournaments() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useTournaments({ mine: true })}
      header={
        <Button
          write
          compact
          icon="plus"
          title={t('tournaments.new')}
          onPress={() => navigation.navigate('TournamentForm')}
        />
      }
      renderItem={(tournament) => <TournamentCard tournament={tournament} />}
      empty={
        <EmptyState
          icon="trophy-outline"
          title={t('owner.noTournaments')}
          hint={t('owner.noTournamentsHint')}
        />
      }
    />
  );
}
