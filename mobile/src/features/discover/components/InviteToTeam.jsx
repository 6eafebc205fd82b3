import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLeader } from '#rules/roster.js';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { Section } from '../../../components/Section';
import { InviteButton } from '../../teams/components/InviteButton';
import { useMyTeams } from '../../teams/queries';

/** On a player's page, for someone who leads a team that they are not in. */
export function InviteToTeam({ player }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(null);
  const teams = (useMyTeams().data ?? []).filter(
    ({ id, viewer, hiddenAt }) =>
      isLeader(viewer.role) && !hiddenAt && !player.teams.some((theirs) => theirs.id === id),
  );
  const team =
    teams.find(({ id }) => id === chosenId) ??
    teams.find(({ sport }) => player.sports.includes(sport)) ??
    teams[0];
  if (!team) return null;
  return (
    <Section title={t('invitations.toYourTeam')}>
      <Card>
        {teams.length > 1 && (
          <ChipGroup
            label={t('invitations.whichTeam')}
            options={teams.map(({ id, name }) => ({ value: id, label: name }))}
            value={team.id}
            onChange={setChosenId}
          />
        )}
        <InviteButton key={team.id} team={team} person={{ ...player, userId: player.id }} />
      </Card>
    </Section>
  );
}
