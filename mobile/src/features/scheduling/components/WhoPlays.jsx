import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { Card } from '../../../components/Card';
import { FormChoice } from '../../../components/form/FormChoice';
import { FormText } from '../../../components/form/FormText';
import { TeamChips } from '../../matches/components/TeamChips';
import { Versus } from '../../matches/components/Versus';

const KINDS = ['ourselves', 'named', 'onApp', 'wanted'];
const HINTS = { onApp: 'newMatch.challengeHint', wanted: 'newMatch.wantedHint' };

/** The versus block and its chips. `rival` is a team on the app that is known already. */
export function WhoPlays({ form, teams, team, onTeam, rival }) {
  const { t } = useTranslation();
  const [against, typed] = useWatch({ control: form.control, name: ['against', 'opponentName'] });
  const name = typed.trim();
  const opponent = against === 'onApp' ? rival : against === 'named' && name && { id: null, name };
  const away = { team: opponent || null, placeholder: t('newMatch.opponent') };
  return (
    <Card variant="form">
      <Versus size="lg" home={{ team }} away={against === 'ourselves' ? null : away} />
      <TeamChips teams={teams} value={team.id} onChange={onTeam} />
      <FormChoice
        form={form}
        name="against"
        label={t('newMatch.against')}
        hint={against in HINTS && t(HINTS[against])}
        options={KINDS.map((value) => ({ value, label: t(`newMatch.kinds.${value}`) }))}
      />
      {against === 'named' && (
        <FormText
          form={form}
          name="opponentName"
          label={t('newMatch.opponentName')}
          placeholder={t('newMatch.opponentPlaceholder')}
          hint={t('newMatch.opponentHint')}
          icon="shield-outline"
          max={MAX_LENGTH.name}
          autoCapitalize="words"
        />
      )}
    </Card>
  );
}
