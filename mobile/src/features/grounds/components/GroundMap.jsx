import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { QueryState } from '../../../components/QueryState';
import { ResultsMap } from '../../../components/ResultsMap';
import { Skeleton } from '../../../components/Skeleton';
import { sizes } from '../../../theme/tokens';
import { distanceText } from '../../places/useOrigin';
import { nearestFirst, useGroundPages, usePinnedGround } from '../queries';
import { GroundCard } from './GroundCard';

const allPins = ({ pages }) => pages[0].pins;

/** A pin for every ground of a `useNearbyGrounds`, listed yet or not. Other props are `ResultsMap`'s. */
export function GroundMap({ search: { params, point, query }, onPress, ...props }) {
  const { t } = useTranslation();
  // The search does the fetching.
  const pins = useGroundPages(params, point, { select: allPins, enabled: false }).data;
  const listed = new Map(query.data.map((ground) => [ground.id, ground]));
  const nameless = ({ km }) =>
    km == null
      ? t('grounds.one')
      : t('grounds.pair', { first: t('grounds.one'), second: distanceText(t, km) });
  const card = (ground) => <GroundCard ground={ground} onPress={() => onPress(ground)} />;
  return (
    <ResultsMap
      label={t('grounds.map')}
      hint={t('grounds.mapHint')}
      items={nearestFirst(pins, point).map(
        (pin) => listed.get(pin.id) ?? { ...pin, name: nameless(pin) },
      )}
      renderItem={(item) =>
        listed.has(item.id) ? card(item) : <Unlisted pin={item} params={params} card={card} />
      }
      {...props}
    />
  );
}

function Unlisted({ pin: { id, km }, params, card }) {
  const { t } = useTranslation();
  return (
    <QueryState
      query={usePinnedGround(id, params)}
      skeleton={<Skeleton heights={[sizes.skeleton]} />}
    >
      {([ground]) =>
        ground ? card({ ...ground, km }) : <Callout message={t('grounds.pinGone')} />
      }
    </QueryState>
  );
}
