import { formatDay } from '../../utils/time';
import { formatSpan } from '../grounds/days';

/** "Tomorrow, 18:00–19:00" */
export const slotText = (t, slot, now) =>
  t('common.dayAndTime', { day: formatDay(slot.startAt, now), time: formatSpan(slot) });
