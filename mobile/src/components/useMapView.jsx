import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from './Callout';
import { IconButton } from './IconButton';
import { MAP_AVAILABLE } from './PinMap';

/** A list's switch to a map. `toggle` goes in the header, and `warning` above the list. */
export function useMapView() {
  const { t } = useTranslation();
  const [view, setView] = useState('list');
  const wanted = view === 'map';
  return {
    wanted,
    showList: () => setView('list'),
    onFail: () => setView('failed'),
    toggle: MAP_AVAILABLE && (
      <IconButton
        icon={wanted ? 'format-list-bulleted' : 'map-outline'}
        label={t(wanted ? 'common.showList' : 'common.showMap')}
        onPress={() => setView(wanted ? 'list' : 'map')}
      />
    ),
    warning: view === 'failed' && <Callout tone="warning" message={t('common.mapFailed')} />,
  };
}
