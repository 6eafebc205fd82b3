import { useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { whyNotPinAt } from '#rules/pins.js';
import { groundSchema } from '#rules/schemas/grounds.js';
import { parse } from '#rules/schemas/parse.js';
import { problemText } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Field } from '../../../components/form/Field';
import { FieldPair } from '../../../components/form/FieldPair';
import { FormText } from '../../../components/form/FormText';
import { VERBATIM } from '../../../components/form/TextField';
import { MAP_AVAILABLE, PinMap } from '../../../components/PinMap';
import { currentLocation } from '../../../services/location';
import { sizes } from '../../../theme/tokens';
import { usePlaces } from '../../places/queries';
import { distanceText } from '../../places/useOrigin';
import { pairIn } from '../coordinates';

const AXES = ['lat', 'lng'];
const pinSchema = groundSchema.pick(AXES);
// About ten centimetres.
const DECIMALS = 6;
// A fix that is looser than this may point at another street.
const CLOSE_ENOUGH_METRES = 100;

/** The map pin: by a tap on the map, from where the phone is, or typed. */
export function PinFields({ form }) {
  const { t } = useTranslation();
  const [lat, lng, cityId] = useWatch({ control: form.control, name: [...AXES, 'cityId'] });
  const places = usePlaces();
  const [hasMap, setHasMap] = useState(MAP_AVAILABLE);
  const [search, setSearch] = useState(null);
  const [doubt, setDoubt] = useState(null);
  const [isTyping, setTyping] = useState(false);
  const typed = { lat, lng };
  const pin = parse(pinSchema, typed).value;
  const { city, province } = places.lineage(cityId);
  const misplaced = pin && city && whyNotPinAt(pin, city, places.search('city', '', province.id));
  // The server's refusal is about both halves and the city, so it shows below them until one changes.
  const { errors } = useFormState({ control: form.control, name: 'lat' });
  const isRefused = Boolean(misplaced) && errors.lat?.type === 'server';
  const { clearErrors, getFieldState } = form;
  useEffect(() => {
    if (getFieldState('lat').error?.type === 'server') clearErrors('lat');
  }, [lng, cityId, clearErrors, getFieldState]);

  function place(point) {
    for (const axis of AXES) {
      const degrees = String(Number(Number(point[axis]).toFixed(DECIMALS)));
      form.setValue(axis, degrees, { shouldDirty: true, shouldValidate: true });
    }
    setSearch(null);
    setTyping(false);
    setDoubt(point.accuracy > CLOSE_ENOUGH_METRES ? distanceText(t, point.accuracy / 1000) : null);
  }

  async function locate() {
    setSearch('busy');
    const point = await currentLocation({ precise: true });
    if (point) place(point);
    else setSearch('failed');
  }

  function split(text) {
    const pair = pairIn(String(text));
    if (pair) place(pair);
  }

  return (
    <>
      <Field label={t('owner.form.pin')} hint={t(`owner.form.${hasMap ? 'mapHint' : 'pinHint'}`)}>
        {hasMap && (
          <PinMap
            label={t('owner.form.pin')}
            pins={pin ? [{ id: 'pin', title: t('owner.form.pin'), ...pin }] : []}
            centre={places.landmarkOf(cityId)}
            onPick={place}
            onFail={() => setHasMap(false)}
            style={styles.map}
          />
        )}
        <Button
          compact
          variant="secondary"
          icon="crosshairs-gps"
          title={t('owner.form.locate')}
          busy={search === 'busy'}
          onPress={locate}
        />
      </Field>
      {search === 'failed' && <Callout tone="warning" message={t('owner.form.notLocated')} />}
      {doubt && <Callout tone="warning" message={t('owner.form.roughPin', { distance: doubt })} />}
      <FieldPair>
        {AXES.map((axis) => (
          <FormText
            key={axis}
            form={form}
            name={axis}
            label={t(`owner.form.${axis}`)}
            keyboardType="numbers-and-punctuation"
            // A pair that is typed key by key looks whole too early, so it waits for the blur.
            onChangeText={(text) => {
              setDoubt(null);
              setTyping(true);
              if (Math.abs(text.length - `${typed[axis]}`.length) > 1) split(text);
            }}
            onBlur={() => {
              setTyping(false);
              split(typed[axis]);
            }}
            style={styles.half}
            {...VERBATIM}
            {...(isRefused && { error: null })}
          />
        ))}
      </FieldPair>
      {isRefused && <Field error={misplaced} />}
      {misplaced && !isRefused && !isTyping && (
        <Callout tone="warning" message={problemText(misplaced)} />
      )}
      {misplaced?.code === 'pin_swapped' && (
        <Button
          compact
          variant="secondary"
          icon="swap-horizontal"
          title={t('owner.form.swap')}
          onPress={() => place(misplaced.params)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: sizes.cover },
  half: { flex: 1 },
});
