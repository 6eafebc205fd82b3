import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLeader } from '#rules/roster.js';
import { Tabs } from '../../../components/Tabs';
import { Requests } from '../../rosters/components/Requests';
import { Roster } from '../../rosters/components/Roster';
import { TeamMatches } from './TeamMatches';

export function TeamTabs({ team, initial = 'roster' }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(initial);
  const tabs = [
    { value: 'roster', Panel: Roster },
    { value: 'matches', Panel: TeamMatches },
  ];
  if (isLeader(team.viewer.role)) {
    tabs.push({ value: 'requests', Panel: Requests, count: team.requestCount, urgent: true });
  }
  // A leader can be demoted while Requests is open.
  const { value, Panel } = tabs.find((tab) => tab.value === chosen) ?? tabs[0];
  const options = tabs.map((tab) => ({ ...tab, label: t(`teams.tabs.${tab.value}`) }));
  return (
    <>
      <Tabs options={options} value={value} onChange={setChosen} />
      <Panel team={team} />
    </>
  );
}
