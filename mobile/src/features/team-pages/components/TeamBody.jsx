import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PageBody } from '../../../components/Page';
import { RefreshFailure } from '../../../components/QueryState';
import { ReadMore } from '../../../components/ReadMore';
import { space } from '../../../theme/tokens';
import { AnswerPrompt } from '../../rosters/components/AnswerPrompt';
import { RequestStrip } from '../../rosters/components/RequestStrip';
import { SavedHeader } from './SavedHeader';
import { TeamActions } from './TeamActions';
import { TeamTabs } from './TeamTabs';

const DESCRIPTION_LINES = 2;

/** The page of a team that has loaded. Each time that the route's `params` name a tab, it opens. */
export function TeamBody({ query, params }) {
  const team = query.data;
  const [choice, setChoice] = useState({ tab: params.tab, params });
  if (choice.params !== params) setChoice({ tab: params.tab ?? choice.tab, params });
  const choose = (tab) => setChoice({ tab, params });
  const showRequests = () => choose('requests');
  return (
    <PageBody onRefresh={query.refetch} contentStyle={styles.content}>
      <RefreshFailure query={query} />
      <SavedHeader team={team} />
      {/* Above its open list, a strip's coming and going would move the cards under a finger. */}
      {choice.tab !== 'requests' && (
        <RequestStrip requests={team.requests} onPress={showRequests} />
      )}
      {team.viewer.role && choice.tab !== 'matches' ? <AnswerPrompt team={team} /> : null}
      {team.description ? <ReadMore lines={DESCRIPTION_LINES}>{team.description}</ReadMore> : null}
      <TeamActions team={team} onShowRequests={showRequests} />
      <TeamTabs team={team} choice={choice} onChoose={choose} />
    </PageBody>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingTop: 0 } });
