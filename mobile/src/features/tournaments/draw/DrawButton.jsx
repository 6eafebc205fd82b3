import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MIN_DRAW_SIDES } from '#rules/draws.js';
import { isScored } from '#rules/fixtures.js';
import { Button } from '../../../components/Button';

/** The organiser's way to make the draw, or to redo it until a result is in. */
export function DrawButton({ tournament: { id, format, teams, fixtures } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (teams.length < MIN_DRAW_SIDES || fixtures.some(isScored)) return null;
  return (
    <Button
      write
      variant="secondary"
      icon="tournament"
      title={t(format ? 'draws.redo' : 'draws.make')}
      onPress={() => navigation.navigate('MakeDraw', { tournamentId: id })}
    />
  );
}
