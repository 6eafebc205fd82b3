import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asTyped, whyTooFine } from '#rules/money.js';
import { WEEKDAYS, weekdayName, whyBandsOverlap } from '#rules/prices.js';
import { bandSchema } from '#rules/schemas/grounds.js';
import { Button } from '../../../components/Button';
import { FieldPair } from '../../../components/form/FieldPair';
import { FormChoice } from '../../../components/form/FormChoice';
import { FormText } from '../../../components/form/FormText';
import { FormWallClock } from '../../../components/form/FormWallClock';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { Sheet } from '../../../components/Sheet';

/** Edits `band`, or with none makes one. `ground` is the form as typed, with its other bands. */
export function BandSheet({ band, ground, onDone, onRemove, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: yupResolver(bandSchema),
    defaultValues: {
      days: [],
      from: ground.openTime,
      to: ground.closeTime,
      ...band,
      price: asTyped(band?.price),
    },
  });
  const close = useCloseGuard(form.formState.isDirty, onClose);
  const field = (name) => ({ form, name, label: t(`prices.${name}`) });
  const time = (name) => ({
    ...field(name),
    mode: 'time',
    onChange: () => form.clearErrors('days'),
  });

  function finish(made) {
    const overlap = whyBandsOverlap({ ...ground, prices: [...ground.prices, made] });
    const tooFine = whyTooFine(made.price, ground.currency);
    if (overlap) form.setError('days', { message: overlap });
    else if (tooFine) form.setError('price', { message: tooFine });
    else onDone(made);
  }

  return (
    <Sheet visible title={t('prices.band')} onClose={close}>
      <FormChoice
        {...field('days')}
        multiple
        options={WEEKDAYS.map((value) => ({ value, label: weekdayName(value) }))}
        hint={t('prices.daysHint')}
      />
      <FieldPair>
        <FormWallClock {...time('from')} />
        <FormWallClock {...time('to')} />
      </FieldPair>
      <FormText {...field('price')} hint={t('prices.priceHint')} inputMode="decimal" />
      <Button title={t('prices.done')} onPress={form.handleSubmit(finish)} />
      {band && <Button variant="danger" title={t('prices.remove')} onPress={onRemove} />}
    </Sheet>
  );
}
