import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { whyNotStartAt } from '#rules/matches.js';
import { Button } from '../../../components/Button';

/** From a team's booking to its match: the one that lies within it, or for a leader a new one. */
export function SquadAction({ booking, now, compact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: bookingId, teamId, matchId, canAskSquad, startAt } = booking;
  if (matchId) {
    return (
      <Button
        compact={compact}
        variant="secondary"
        icon="calendar-check"
        title={t('bookings.squad.open')}
        onPress={() => navigation.navigate('MatchDetail', { matchId })}
      />
    );
  }
  if (!canAskSquad || whyNotStartAt(startAt, now)) return null;
  return (
    <Button
      compact={compact}
      variant={compact ? 'secondary' : 'primary'}
      icon="account-group-outline"
      title={t('bookings.squad.ask')}
      onPress={() => navigation.navigate('NewMatch', { teamId, bookingId })}
    />
  );
}
