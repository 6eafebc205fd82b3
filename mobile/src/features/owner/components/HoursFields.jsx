import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { groundSchema } from '#rules/schemas/grounds.js';
import { parse } from '#rules/schemas/parse.js';
import { SLOT_MINUTES, closesNextDay, slotsOfPlainDay } from '#rules/slots.js';
import { toWallClock } from '#rules/time.js';
import { Callout } from '../../../components/Callout';
import { FieldPair } from '../../../components/form/FieldPair';
import { FormText } from '../../../components/form/FormText';
import { FormWallClock } from '../../../components/form/FormWallClock';
import { OutsideHours } from '../day/OutsideHours';

const hoursSchema = groundSchema.pick(['openTime', 'closeTime', 'slotMinutes']);

/** The opening hours and slot length, with the slots that they give. */
export function HoursFields({ form, groundId }) {
  const { t } = useTranslation();
  const hours = parse(hoursSchema, useWatch({ control: form.control })).value;
  const field = (name) => ({ form, name, label: t(`owner.form.${name}`) });
  return (
    <>
      <FieldPair>
        <FormWallClock {...field('openTime')} mode="time" />
        <FormWallClock {...field('closeTime')} mode="time" />
      </FieldPair>
      <FormText
        {...field('slotMinutes')}
        hint={t('owner.form.slotHint', SLOT_MINUTES)}
        inputMode="numeric"
      />
      {hours && <SlotPreview hours={hours} />}
      {hours && groundId ? <OutsideHours groundId={groundId} hours={hours} /> : null}
    </>
  );
}

function SlotPreview({ hours }) {
  const { t } = useTranslation();
  const slots = slotsOfPlainDay(hours);
  if (slots.length === 0) return <Callout tone="warning" message={t('problems.no_slots')} />;
  return (
    <Callout
      tone="neutral"
      icon="view-grid-outline"
      title={t('owner.form.slots', {
        count: slots.length,
        from: hours.openTime,
        to: toWallClock(slots.at(-1).endAt, 'UTC').time,
      })}
      message={closesNextDay(hours) ? t('owner.form.overnight') : null}
    />
  );
}
