import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isAsked } from '#rules/series.js';
import { Strip } from '../../../components/Strip';
import { useNow } from '../../../utils/clock';
import { useMyMatchesWith } from '../../matches/queries';

/** Leads a member, above all a new one, to the next match that they have not answered for. */
export function AnswerPrompt({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const open = useMyMatchesWith(team.id).filter((match) => !match.myAnswer && isAsked(match, now));
  if (open.length === 0) return null;
  return (
    <Strip
      icon="hand-wave"
      title={t('joining.unanswered', { count: open.length })}
      onPress={() => navigation.navigate('MatchDetail', { matchId: open[0].id })}
    />
  );
}
