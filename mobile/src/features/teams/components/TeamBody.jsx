import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLeader } from '#rules/roster.js';
import { PageBody } from '../../../components/Page';
import { RefreshFailure } from '../../../components/QueryState';
import { Tabs } from '../../../components/Tabs';
import { Text } from '../../../components/Text';
import { listTops } from '../../../theme/tokens';
import { AnswerPrompt } from '../../rosters/components/AnswerPrompt';
import { useRequestsPanel } from '../../rosters/useRequestsPanel';
import { useRosterPanel } from '../../rosters/useRosterPanel';
import { SavedHeader } from './SavedHeader';
import { TeamActions } from './TeamActions';
import { TeamMatches } from './TeamMatches';
import { TeamStats } from './TeamStats';

function tabsOf({ archivedAt, viewer, requestCount }) {
  if (archivedAt) return [{ value: 'matches' }];
  const tabs = [{ value: 'roster' }, { value: 'matches' }];
  const requests = { value: 'requests', count: requestCount, urgent: true };
  return isLeader(viewer.role) ? [...tabs, requests] : tabs;
}

/** The page of a team that has loaded, with `initial` as its first tab. */
export function TeamBody({ query, initial }) {
  const { t } = useTranslation();
  const team = query.data;
  const [chosen, setChosen] = useState(initial);
  const tabs = tabsOf(team).map((tab) => ({ ...tab, label: t(`teams.tabs.${tab.value}`) }));
  const offers = (wanted) => tabs.some(({ value }) => value === wanted);
  // A leader can be demoted while Requests is open.
  const name = offers(chosen) ? chosen : tabs[0].value;
  const { head, footer, ...list } = {
    roster: useRosterPanel(team),
    matches: { head: <TeamMatches team={team} /> },
    requests: useRequestsPanel(team, name === 'requests'),
  }[name];

  // A notice about a request opens that tab, which then comes first so that it needs no scrolling.
  const tabsFirst = initial === 'requests' && offers(initial);
  const top = tabsFirst ? listTops.team.tabsFirst : listTops.team.aboutFirst;
  // The same elements as before, so that a change of tab leaves them undrawn.
  const [header, about] = useMemo(
    () => [<SavedHeader key="header" team={team} />, <About key="about" team={team} />],
    [team],
  );
  const ending = (
    <>
      {footer}
      {tabsFirst && about}
    </>
  );
  return (
    <PageBody onRefresh={query.refetch} list={{ ...list, name, top, footer: ending }}>
      <RefreshFailure query={query} />
      {header}
      {!tabsFirst && about}
      {tabs.length > 1 && <Tabs options={tabs} value={name} onChange={setChosen} />}
      <Fragment key={name}>{head}</Fragment>
    </PageBody>
  );
}

/** A team of one has no figures worth leading with, so its captain is first asked to invite. */
function About({ team }) {
  const parts = [<TeamStats key="stats" team={team} />, <TeamActions key="actions" team={team} />];
  return (
    <>
      {team.description ? <Text color="secondary">{team.description}</Text> : null}
      {team.viewer.role ? <AnswerPrompt team={team} /> : null}
      {team.viewer.role && team.memberCount === 1 ? parts.reverse() : parts}
    </>
  );
}
