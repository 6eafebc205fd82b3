import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '#rules/money.js';
import { MAX_PRICE_BANDS, formatBand, whyBandsOverlap } from '#rules/prices.js';
import { groundSchema } from '#rules/schemas/grounds.js';
import { parse } from '#rules/schemas/parse.js';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { Row } from '../../../components/Row';
import { WeekPrices } from '../../grounds/components/WeekPrices';
import { BandSheet } from './BandSheet';

const pricingSchema = groundSchema.pick([
  'openTime',
  'closeTime',
  'slotMinutes',
  'pricePerSlot',
  'prices',
  'currency',
]);

/** The ground form's price bands, with the week that they give. */
export function PriceBands({ form: { control } }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'prices' });
  const typed = useWatch({ control });
  const [openIndex, setOpenIndex] = useState(null);
  const bands = field.value;
  const pricing = bands.length > 0 ? parse(pricingSchema, typed).value : null;
  // New hours can make two bands meet.
  const overlap = pricing && whyBandsOverlap(pricing);
  const isFull = bands.length >= MAX_PRICE_BANDS;

  function replaceOpen(...replacement) {
    field.onChange([...bands.slice(0, openIndex), ...replacement, ...bands.slice(openIndex + 1)]);
    setOpenIndex(null);
  }

  return (
    <>
      <Field
        label={t('prices.title')}
        hint={isFull ? t('problems.too_many_bands', { max: MAX_PRICE_BANDS }) : t('prices.hint')}
        error={overlap ?? fieldState.error?.message}
      >
        {bands.map((band, index) => (
          <Row
            key={formatBand(band)}
            title={formatBand(band)}
            subtitle={formatMoney(band.price, typed.currency)}
            onPress={() => setOpenIndex(index)}
          />
        ))}
        <Button
          compact
          variant="secondary"
          icon="plus"
          title={t('prices.add')}
          disabled={isFull}
          onPress={() => setOpenIndex(bands.length)}
        />
      </Field>
      {pricing && !overlap && (
        <Field label={t('prices.preview')}>
          <WeekPrices ground={pricing} />
        </Field>
      )}
      {openIndex !== null && (
        <BandSheet
          band={bands[openIndex]}
          ground={{ ...typed, prices: bands.filter((_, index) => index !== openIndex) }}
          onDone={replaceOpen}
          onRemove={() => replaceOpen()}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
