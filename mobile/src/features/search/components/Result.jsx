import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { SkillBadge } from '../../../components/SkillBadge';
import { GroundCard } from '../../grounds/components/GroundCard';
import { FixtureRow } from '../../matches/components/FixtureRow';
import { TeamCard } from '../../teams/components/TeamCard';

export function Result({ kind, item }) {
  const navigation = useNavigation();
  if (kind === 'teams')
    return (
      <TeamCard team={item}>
        <SkillBadge skill={item.skill} />
      </TeamCard>
    );
  if (kind === 'grounds') {
    const open = () => navigation.navigate('GroundDetail', { groundId: item.id });
    return <GroundCard ground={item} onPress={open} />;
  }
  return (
    <Card variant="rows">
      <FixtureRow match={item} />
    </Card>
  );
}

/** The first few results of one kind. */
export function ResultGroup({ group: { id: kind, items, nextCursor }, onMore }) {
  const { t } = useTranslation();
  const more = {
    title: t('search.more'),
    label: t(`search.moreOf.${kind}`),
    onPress: () => onMore(kind),
  };
  return (
    <Section title={t(`search.kind.${kind}`)} action={nextCursor && more}>
      {items.map((item) => (
        <Result key={item.id} kind={kind} item={item} />
      ))}
    </Section>
  );
}
