import { useTranslation } from 'react-i18next';
import { OUTCOMES, whyNotMark } from '#rules/day-sheet.js';
import { useOnline } from '../../../api/online';
import { Failure } from '../../../components/Failure';
import { Segments } from '../../../components/Segments';
import { useMarkOutcome } from '../queries';

const COLORS = { paid: 'success', no_show: 'error' };

/** The owner's mark on a booking: paid, a no-show, or neither. */
export function Outcome({ booking, now }) {
  const { t } = useTranslation();
  const online = useOnline();
  const mark = useMarkOutcome(booking.id);
  const options = [null, ...OUTCOMES]
    .filter((outcome) => outcome === booking.outcome || !whyNotMark({ booking, outcome, now }))
    .map((value) => ({
      value,
      label: t(`bookings.outcome.${value ?? 'none'}`),
      color: COLORS[value],
    }));
  if (options.length < 2) return null;
  return (
    <>
      <Segments
        label={t('bookings.outcome.label')}
        options={options}
        value={(mark.isPending ? mark.variables : booking).outcome}
        disabled={!online || mark.isPending}
        onChange={(outcome) => mark.mutate({ outcome })}
      />
      <Failure error={mark.error} onRetry={mark.retry} />
    </>
  );
}
