import { useTranslation } from 'react-i18next';
import { isOutsideHours } from '#rules/day-sheet.js';
import { Callout } from '../../../components/Callout';
import { getZone } from '../../../utils/clock';
import { useBusy } from './queries';

const NAMED = 5;

/** Warns of the ground's bookings and blocks that these hours would leave out. */
export function OutsideHours({ groundId, hours }) {
  const { t } = useTranslation();
  const busy = useBusy(groundId).data ?? [];
  const outside = busy.filter((span) => isOutsideHours(hours, span, getZone()));
  if (outside.length === 0) return null;
  const lines = outside.slice(0, NAMED).map((span) => t(`daySheet.outside.${span.kind}`, span));
  return (
    <Callout
      tone="warning"
      title={t('daySheet.outside.title', { count: outside.length })}
      message={[...lines, t('daySheet.outside.stay')].join('\n')}
    />
  );
}
