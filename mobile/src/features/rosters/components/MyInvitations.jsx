import { useCallback } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CappedList } from '../../../components/CappedList';
import { Failure } from '../../../components/Failure';
import { Section } from '../../../components/Section';
import { useTapGuard } from '../../../components/useTapGuard';
import { TeamRow } from '../../teams/components/TeamRow';
import { useAnswerInvitation, useMyInvitations } from '../joinQueries';
import { Invitation, TooLate } from './Invitation';

/** The teams that have invited the user, or the newest `max`. It takes no room until there are some. */
export function MyInvitations({ max }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, items } = useMyInvitations();
  const open = (teamId) => navigation.navigate('TeamDetail', { teamId });
  const answer = useAnswerInvitation((teamId) => navigation.isFocused() && open(teamId));
  const { reset } = answer;
  useFocusEffect(useCallback(() => reset, [reset]));
  // A card that comes or goes puts another team's Join under the finger.
  const guard = useTapGuard(items.map(({ id }) => id).join());
  const seeAll = items.length > max && {
    title: t('invitations.seeAll'),
    label: t('invitations.seeAllLabel'),
    onPress: () => navigation.navigate('Teams'),
  };
  return (
    <>
      {!query.data && <Failure error={query.error} onRetry={query.refetch} />}
      {!items.some(({ id }) => id === answer.variables?.teamId) && <TooLate answer={answer} />}
      {items.length > 0 && (
        <Section title={t('invitations.title')} count={items.length} action={seeAll}>
          <CappedList
            items={items.slice(0, max)}
            renderItem={(team) => (
              <Invitation
                key={team.id}
                team={team}
                invitation={team.invitation}
                answer={answer}
                guard={guard}
              >
                <TeamRow team={team} onPress={() => open(team.id)} />
              </Invitation>
            )}
          />
        </Section>
      )}
    </>
  );
}
