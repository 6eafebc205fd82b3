import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { whyNotDraw } from '#rules/fixtures.js';
import { Callout } from '../../../components/Callout';
import { OutsideDates } from './OutsideDates';

/** What the organiser should know of the draw as it stands. */
export function DrawNotes({ tournament }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, teams, fixtures, seeds } = tournament;
  const leftOut = teams.filter(({ entryId }) => !seeds.includes(entryId)).map(({ name }) => name);
  const move = !whyNotDraw(teams.length, fixtures) && {
    write: true,
    title: t('draws.moveFixtures'),
    onPress: () => navigation.navigate('MakeDraw', { tournamentId: id }),
  };
  return (
    <>
      {leftOut.length > 0 && (
        <Callout tone="warning" message={t('draws.leftOut', { names: leftOut.join(', ') })} />
      )}
      <OutsideDates tournament={tournament} fixtures={fixtures} action={move} />
    </>
  );
}
