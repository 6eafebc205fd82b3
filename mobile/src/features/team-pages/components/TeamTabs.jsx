import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLeader } from '#rules/roster.js';
import { useReveal } from '../../../components/RevealingScroll';
import { Tabs } from '../../../components/Tabs';
import { space } from '../../../theme/tokens';
import { RequestsPanel } from '../../rosters/components/RequestsPanel';
import { RosterPanel } from '../../rosters/components/RosterPanel';
import { TeamMatches } from './TeamMatches';

const PANELS = { roster: RosterPanel, matches: TeamMatches, requests: RequestsPanel };

function tabsOf({ archivedAt, viewer, requestCount }) {
  if (archivedAt) return [{ value: 'matches' }];
  const tabs = [{ value: 'roster' }, { value: 'matches' }];
  const requests = { value: 'requests', count: requestCount, urgent: true };
  return isLeader(viewer.role) ? [...tabs, requests] : tabs;
}

/** A team's tabs, open at `choice.tab`. Each new `choice` of Requests scrolls them into sight. */
export function TeamTabs({ team, choice, onChoose }) {
  const { t } = useTranslation();
  const tabs = tabsOf(team).map((tab) => ({ ...tab, label: t(`teams.tabs.${tab.value}`) }));
  // A leader can be demoted while Requests is open.
  const { value: name } = tabs.find(({ value }) => value === choice.tab) ?? tabs[0];
  const Panel = PANELS[name];

  const view = useRef(null);
  const reveal = useReveal();
  const showRequests = useEffectEvent(() => name === 'requests' && reveal(view.current));
  // A kept copy may open with no requests, and get them a moment later.
  const anyWaiting = team.requestCount > 0;
  useEffect(() => {
    if (anyWaiting) showRequests();
  }, [choice, anyWaiting]);

  return (
    <View ref={view} style={styles.tabs}>
      {tabs.length > 1 && <Tabs options={tabs} value={name} onChange={onChoose} />}
      <Panel team={team} />
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { gap: space.md, marginTop: -space.xs } });
