import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { NameCard } from '../../../components/NameCard';
import { usePlaces } from '../../places/queries';

/** A player in a list. `children` are badges. */
export function PlayerCard({ player, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = usePlaces().nameOf(player.cityId);
  return (
    <NameCard
      picture={<Avatar size="lg" name={player.displayName} url={player.avatarUrl} />}
      name={player.displayName}
      username={player.username}
      facts={[player.sports.map((sport) => t(`terms.sport.${sport}`)).join(', '), city]}
      onPress={() => navigation.navigate('Player', { userId: player.id })}
    >
      {children}
    </NameCard>
  );
}
