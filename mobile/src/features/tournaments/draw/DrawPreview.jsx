import { useTranslation } from 'react-i18next';
import { scheduleOf } from '#rules/fixtures.js';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { OutsideDates } from './OutsideDates';
import { Rounds } from './Rounds';

export function DrawPreview({ tournament, plan, seeding: { order, shuffle } }) {
  const { t } = useTranslation();
  const sides = new Map(order.map((side) => [side.entryId, side]));
  const fixtures = scheduleOf(plan, Array.from(sides.keys())).map((fixture) => ({
    ...fixture,
    home: sides.get(fixture.homeEntryId),
    away: sides.get(fixture.awayEntryId),
  }));
  const [from, to] = [fixtures[0].startAt, fixtures.at(-1).startAt];
  return (
    <Section
      title={t('draws.previewTitle')}
      action={shuffle && { title: t('draws.shuffleAgain'), onPress: shuffle }}
    >
      <Text color="secondary">{t('draws.summary', { count: fixtures.length, from, to })}</Text>
      <OutsideDates tournament={tournament} fixtures={fixtures} />
      <Rounds format={plan.format} fixtures={fixtures} />
    </Section>
  );
}
