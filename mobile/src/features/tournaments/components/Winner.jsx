import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Spoken } from '../../../components/Spoken';
import { colors, sizes } from '../../../theme/tokens';
import { ChampionOffer } from '../draw/ChampionOffer';
import { Entrant } from './Entrant';
import { WinnerSheet } from './WinnerSheet';

/** A completed tournament's winner, which its organiser sets and can correct. */
export function Winner({ tournament, isOrganiser }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const { winner, champion } = tournament;
  const isSecondary = Boolean(winner ?? champion);
  return (
    <Section title={t('tournaments.winner')}>
      <Card variant="rows" highlighted={Boolean(winner)}>
        {winner ? (
          <Entrant
            team={winner}
            trailing={
              <Spoken label={t('tournaments.wonBy', { team: winner.name })}>
                <Icon name="trophy" size={sizes.icon.lg} color={colors.accent} />
              </Spoken>
            }
          />
        ) : (
          <Row icon="trophy-outline" tone="neutral" title={t('tournaments.noWinner')} />
        )}
      </Card>
      {isOrganiser && <ChampionOffer tournament={tournament} />}
      {isOrganiser && (
        <Button
          write
          compact={isSecondary}
          variant={isSecondary ? 'quiet' : 'primary'}
          title={t(winner ? 'tournaments.changeWinner' : 'tournaments.setWinner')}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && <WinnerSheet tournament={tournament} onClose={() => setChoosing(false)} />}
    </Section>
  );
}
