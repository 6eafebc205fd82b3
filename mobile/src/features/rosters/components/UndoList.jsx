import { useTranslation } from 'react-i18next';
import { REJOIN_WAIT } from '#rules/limits.js';
import { plus } from '#rules/time.js';
import { Button } from '../../../components/Button';
import { CappedList } from '../../../components/CappedList';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useRestore } from '../queries';
import { PersonLine } from '../../teams/components/PersonLine';

/** For leaders: who was removed or declined, as `endReason` says, while that can be undone. */
export function UndoList({ team, endReason }) {
  const { t } = useTranslation();
  const people = (team.undoable ?? []).filter((person) => person.endReason === endReason);
  if (people.length === 0) return null;
  return (
    <Section title={t(`rosters.undo.${endReason}.title`)} count={people.length}>
      <CappedList
        items={people}
        renderItem={(person) => <UndoCard key={person.userId} teamId={team.id} person={person} />}
      />
    </Section>
  );
}

function UndoCard({ teamId, person }) {
  const { t } = useTranslation();
  const restore = useRestore(teamId, person.userId);
  const words = `rosters.undo.${person.endReason}`;
  return (
    <Card>
      <PersonLine person={person} />
      <Text variant="caption" color="secondary">
        {t('rosters.undo.until', { at: plus(person.endedAt, REJOIN_WAIT) })}
      </Text>
      <Button
        write
        compact
        variant="secondary"
        icon="undo"
        title={t(`${words}.action`)}
        label={t(`${words}.label`, { name: person.displayName })}
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
      <Failure error={restore.error} onRetry={restore.retry} />
    </Card>
  );
}
