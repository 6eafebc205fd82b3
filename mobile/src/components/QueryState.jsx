import { useTranslation } from 'react-i18next';
import { errorText, isGone } from '../api/errors';
import { useOnline } from '../api/online';
import { Callout } from './Callout';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Whether a query holds data that the user may still see. */
export const hasData = (query) => query.data !== undefined && !isGone(query.error);

/** Calls `children(data)` once there is data, and until then says why there is none. */
export function QueryState({ query, skeleton, children }) {
  if (!hasData(query)) return <NoData query={query} skeleton={skeleton} />;
  return (
    <>
      <RefreshFailure query={query} />
      {children(query.data)}
    </>
  );
}

export function NoData({ query, skeleton = <Skeleton /> }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { error } = query;
  if (isGone(error)) {
    const [icon, title] =
      error.status === 403
        ? ['lock-outline', t('common.noAccess')]
        : ['map-marker-question-outline', t('common.notFound')];
    return <EmptyState tone="neutral" icon={icon} title={title} hint={errorText(error)} />;
  }
  if (!online) {
    return (
      <EmptyState
        tone="warning"
        icon="cloud-off-outline"
        title={t('common.notLoaded')}
        hint={t('common.notLoadedHint')}
      />
    );
  }
  if (!error || query.isFetching) return skeleton;
  return (
    <EmptyState
      tone="error"
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      hint={errorText(error)}
      action={{ title: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
    />
  );
}

/** Warns that what is shown is an older copy. Offline, the banner already says so. */
export function RefreshFailure({ query }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!online || !query.isRefetchError) return null;
  return (
    <Callout
      tone="warning"
      message={t('common.refreshFailed')}
      action={{ title: t('common.retry'), busy: query.isFetching, onPress: () => query.refetch() }}
    />
  );
}
