import { useTranslation } from 'react-i18next';
import { Tabs } from '../../../components/Tabs';
import { Bracket } from '../draw/Bracket';
import { DrawButton } from '../draw/DrawButton';
import { DrawNotes } from '../draw/DrawNotes';
import { LeagueTable } from '../draw/LeagueTable';
import { Outcome } from '../draw/Outcome';
import { Rounds } from '../draw/Rounds';
import { useFixturePress } from '../draw/useFixturePress';
import { Overview } from './Overview';

/** A tournament that has been drawn. Its last tab is named by its format. */
export function TournamentTabs({ tournament, isOrganiser, tab: wanted, onChange }) {
  const { t } = useTranslation();
  const { format, fixtures } = tournament;
  const { pressOf, sheet } = useFixturePress(tournament, isOrganiser);
  const tabs = ['overview', 'fixtures', format];
  const tab = tabs.includes(wanted) ? wanted : 'overview';
  return (
    <>
      <Tabs
        options={tabs.map((value) => ({ value, label: t(`draws.tabs.${value}`) }))}
        value={tab}
        onChange={onChange}
      />
      {isOrganiser && <DrawNotes tournament={tournament} />}
      {tab === 'overview' && <Overview tournament={tournament} isOrganiser={isOrganiser} />}
      {tab !== 'overview' && <Outcome tournament={tournament} isOrganiser={isOrganiser} />}
      {tab === 'fixtures' && <Rounds format={format} fixtures={fixtures} pressOf={pressOf} />}
      {tab === 'fixtures' && isOrganiser && <DrawButton tournament={tournament} />}
      {tab === 'league' && <LeagueTable tournament={tournament} />}
      {tab === 'knockout' && <Bracket fixtures={fixtures} pressOf={pressOf} />}
      {sheet}
    </>
  );
}
