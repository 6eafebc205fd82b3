import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_LENGTH } from '#rules/limits.js';
import { Card } from '../../../components/Card';
import { FieldPair } from '../../../components/form/FieldPair';
import { FormChoice } from '../../../components/form/FormChoice';
import { FormSubmit } from '../../../components/form/FormSubmit';
import { FormText } from '../../../components/form/FormText';
import { VERBATIM } from '../../../components/form/TextField';
import { UnconfirmedForm } from '../../../components/form/Unconfirmed';
import { Text } from '../../../components/Text';
import { sportOptions } from '../../../utils/options';
import { FormPlace } from '../../places/components/FormPlace';
import { useGroundForm } from '../useGroundForm';
import { HoursFields } from './HoursFields';
import { PhotosField } from './PhotosField';
import { PinFields } from './PinFields';
import { PriceBands } from './PriceBands';

/** Edits `ground`, or with none lists one, starting from any `copy`. */
export function GroundEditor({ ground, copy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useGroundForm({ ground, copy }, ({ id }) => {
    if (!navigation.isFocused()) return;
    if (ground) navigation.goBack();
    else navigation.replace('OwnerGround', { groundId: id });
  });
  if (form.unconfirmed) return <UnconfirmedForm form={form} />;
  const field = (name) => ({ form, name, label: t(`owner.form.${name}`) });
  return (
    <>
      <Card variant="form">
        <PhotosField groundId={ground?.id} photos={form.photos} />
        <FormText
          {...field('name')}
          hint={t('owner.form.nameHint')}
          max={MAX_LENGTH.name}
          autoCapitalize="words"
        />
        <FormChoice {...field('sports')} multiple options={sportOptions(t)} />
        <FormText {...field('phone')} hint={t('owner.form.phoneHint')} inputMode="tel" />
      </Card>
      <Card variant="form">
        <FormText {...field('address')} max={MAX_LENGTH.location} />
        <FormPlace form={form} />
        <PinFields form={form} />
      </Card>
      <Card variant="form">
        <HoursFields form={form} groundId={ground?.id} />
        <FieldPair>
          <FormText {...field('pricePerSlot')} inputMode="decimal" style={styles.price} />
          <FormText
            {...field('currency')}
            {...VERBATIM}
            autoCapitalize="characters"
            style={styles.currency}
          />
        </FieldPair>
        <PriceBands form={form} />
        {ground?.futureBookingCount > 0 && (
          <Text variant="caption" color="muted">
            {t('owner.form.bookingsStay')}
          </Text>
        )}
      </Card>
      <FormSubmit form={form} title={t(ground ? 'owner.form.save' : 'owner.form.create')} />
    </>
  );
}

const styles = StyleSheet.create({ price: { flex: 2 }, currency: { flex: 1 } });
