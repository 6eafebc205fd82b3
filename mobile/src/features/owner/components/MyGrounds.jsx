import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { BarredPlayers } from '../day/BarredPlayers';
import { useMyGrounds } from '../queries';
import { GroundLine } from './GroundLine';

export function MyGrounds() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useMyGrounds()}
      header={
        <>
          <Button
            write
            compact
            icon="plus"
            title={t('owner.newGround')}
            onPress={() => navigation.navigate('GroundForm')}
          />
          <BarredPlayers />
        </>
      }
      renderItem={(ground) => (
        <GroundLine
          ground={ground}
          onPress={() => navigation.navigate('OwnerGround', { groundId: ground.id })}
        />
      )}
      empty={
        <EmptyState
          icon="stadium-variant"
          title={t('owner.noGrounds')}
          hint={t('owner.noGroundsHint')}
        />
      }
    />
  );
}
