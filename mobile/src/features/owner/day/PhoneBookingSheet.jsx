import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_WEEKS } from '#rules/day-sheet.js';
import { asTyped } from '#rules/money.js';
import { phoneBookingSchema } from '#rules/schemas/day-sheet.js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { FieldPair } from '../../../components/form/FieldPair';
import { FormText } from '../../../components/form/FormText';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { sizes, space } from '../../../theme/tokens';
import { formatDay } from '../../../utils/time';
import { useDebounced } from '../../../utils/useDebounced';
import { slotText } from '../../bookings/slotText';
import { useBookByPhone, useCustomers } from './queries';

const USUAL_WEEKS = '8';

/** Books a free slot for someone who rang or walked in. Mount it to open it. */
export function PhoneBookingSheet({ court, slot, now, onBlock, onClose }) {
  const { t } = useTranslation();
  const [isWeekly, setWeekly] = useState(false);
  const [made, setMade] = useState(null);
  const form = useWriteForm({
    schema: phoneBookingSchema,
    defaultValues: {
      ...slot,
      groundId: court.id,
      customerName: '',
      customerPhone: '',
      price: asTyped(slot.price),
      weeks: '1',
    },
    write: useBookByPhone(court.id),
    onSaved: (reply, { weeks }) => (weeks > 1 ? setMade(reply) : onClose()),
  });
  const { isDirty } = form.formState;
  const close = useCloseGuard(isDirty && !made, onClose, form);
  const field = (name) => ({
    form,
    name,
    label: t(`daySheet.form.${name}`, { currency: court.currency }),
  });
  function repeat(on) {
    setWeekly(on);
    form.setValue('weeks', on ? USUAL_WEEKS : '1');
  }

  if (made) return <WeeksBooked {...made} now={now} onClose={onClose} />;
  const book = (
    <Button write title={t('bookings.confirm.book')} busy={form.busy} onPress={form.submit} />
  );
  return (
    <Sheet visible title={slotText(t, slot, now)} onClose={close} footer={book}>
      <Text color="secondary">{court.name}</Text>
      <FormText {...field('customerName')} autoFocus autoCapitalize="words" autoComplete="off" />
      <EarlierCustomers form={form} />
      <FieldPair>
        <FormText {...field('price')} inputMode="decimal" style={styles.price} />
        <FormText
          {...field('customerPhone')}
          optional
          inputMode="tel"
          autoComplete="off"
          style={styles.phone}
        />
      </FieldPair>
      <SwitchRow icon="repeat" title={t('bookings.everyWeek')} value={isWeekly} onChange={repeat} />
      {isWeekly && (
        <FormText
          {...field('weeks')}
          hint={t('daySheet.form.weeksHint', { max: MAX_WEEKS })}
          inputMode="numeric"
        />
      )}
      <Failure error={form.failure} onRetry={form.submit} />
      <Button
        write
        compact
        variant="quiet"
        icon="cancel"
        title={t('daySheet.blockInstead')}
        disabled={isDirty}
        onPress={onBlock}
      />
    </Sheet>
  );
}

function EarlierCustomers({ form }) {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name: 'customerName' });
  const customers = useCustomers(useDebounced(typed.trim())).data ?? [];
  function choose(name, phone) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('customerName', name, options);
    form.setValue('customerPhone', phone ?? '', options);
  }
  if (customers.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('daySheet.earlier')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.customers}
    >
      {customers.map(({ customerName: name, customerPhone: phone }) => (
        <Button
          key={`${name} ${phone}`}
          compact
          variant="neutral"
          title={phone ? t('daySheet.customer', { name, ending: phone.slice(-4) }) : name}
          onPress={() => choose(name, phone)}
        />
      ))}
    </ScrollView>
  );
}

function WeeksBooked({ items, skipped, now, onClose }) {
  const { t } = useTranslation();
  const [first, last] = [items[0], items.at(-1)].map(({ startAt }) => formatDay(startAt, now));
  return (
    <Sheet visible title={t('daySheet.weeksBooked', { count: items.length })} onClose={onClose}>
      <Text color="secondary">
        {t('daySheet.weeksSpan', { name: items[0].customerName, first, last })}
      </Text>
      {skipped.length > 0 && (
        <Callout
          tone="warning"
          title={t('daySheet.skipped')}
          message={skipped.map((startAt) => formatDay(startAt, now)).join(', ')}
        />
      )}
      <Button title={t('daySheet.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  customers: { gap: space.sm },
  phone: { flexGrow: 2, flexBasis: sizes.dateField },
  price: { flexGrow: 1, flexBasis: sizes.thumbnail },
});
