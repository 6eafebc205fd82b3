import { useTranslation } from 'react-i18next';
import { isDecided, isOutsideDates } from '#rules/fixtures.js';
import { Callout } from '../../../components/Callout';
import { getZone } from '../../../utils/clock';

/** Warns of unplayed fixtures that the tournament's dates do not cover. */
export function OutsideDates({ tournament, fixtures, action }) {
  const { t } = useTranslation();
  const isOutside = (each) => !isDecided(each) && isOutsideDates(tournament, each, getZone());
  const count = fixtures.filter(isOutside).length;
  return (
    count > 0 && (
      <Callout tone="warning" message={t('draws.outsideDates', { count })} action={action} />
    )
  );
}
