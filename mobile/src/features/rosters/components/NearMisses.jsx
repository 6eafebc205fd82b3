import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { TeamRow } from '../../teams/components/TeamRow';
import { useSuggestions } from '../joinQueries';

/** The teams that `text` may have meant. It takes no room when there are none. */
export function NearMisses({ text, onPick }) {
  const { t } = useTranslation();
  const teams = useSuggestions(text).data;
  if (!teams?.length) return null;
  return (
    <View>
      <Text variant="overline" color="muted">
        {t('joining.nearMisses')}
      </Text>
      {teams.map((team) => (
        <TeamRow key={team.id} team={team} onPress={() => onPick(team)} />
      ))}
    </View>
  );
}
