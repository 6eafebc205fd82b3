import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { keys } from '../../../api/keys';
import { useMe } from '../../../api/me';
import { Callout } from '../../../components/Callout';
import { Capsule } from '../../../components/Capsule';
import { Header } from '../../../components/Header';
import { HiddenCallout } from '../../../components/Hidden';
import { Page } from '../../../components/Page';
import { hasData, QueryState } from '../../../components/QueryState';
import { MoreMenu } from '../../safety/components/MoreMenu';
import { Gallery } from '../components/Gallery';
import { GroundFacts } from '../components/GroundFacts';
import { SlotPicker } from '../components/SlotPicker';
import { WeekPrices } from '../components/WeekPrices';
import { instantIn } from '../days';
import { useGround } from '../queries';

/** `at` picks the day, `teamId` and `matchId` say what a booking is for, and `taken` that one just lost. */
export function GroundDetail({ navigation, route }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { groundId, at, teamId, matchId, taken } = route.params;
  const me = useMe();
  const query = useGround(groundId);
  const dismiss = () => taken && navigation.setParams({ taken: undefined });

  function open({ startAt, bookingId }) {
    dismiss();
    if (bookingId) navigation.navigate('BookingDetail', { bookingId });
    else navigation.navigate('BookingConfirm', { groundId, startAt, teamId, matchId });
  }

  // It floats, as the user comes back to wherever in the grid they had scrolled.
  const lost = taken && (
    <Capsule
      title={t('problems.slot_taken')}
      caption={t('grounds.pickAnother')}
      captionColor="warning"
      action={{ title: t('common.close'), variant: 'secondary', onPress: dismiss }}
    />
  );
  const more = hasData(query) && query.data.ownerId !== me.id && (
    <MoreMenu kind="ground" id={groundId} name={query.data.name} />
  );
  return (
    <Page
      header={<Header back title={t('grounds.one')} actions={more} />}
      capsule={lost}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: keys.ground(groundId) })}
    >
      <QueryState query={query}>
        {(ground) => (
          <>
            {ground.photos.length > 0 && <Gallery photos={ground.photos} />}
            <GroundFacts ground={ground} />
            {ground.hiddenAt ? (
              <HiddenCallout kind="ground" />
            ) : ground.barred ? (
              <Callout
                tone="warning"
                title={t('problems.barred')}
                message={t('grounds.barredHint')}
              />
            ) : ground.active ? (
              <SlotPicker
                key={ground.id}
                ground={ground}
                at={instantIn(at)}
                onPress={open}
                onChangeDay={dismiss}
              />
            ) : (
              <Callout
                tone="warning"
                title={t('problems.ground_closed')}
                message={t('grounds.closedHint')}
              />
            )}
            <WeekPrices ground={ground} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
