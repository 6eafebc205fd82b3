import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_LENGTH } from '#rules/limits.js';
import { ChipGroup } from '../../../components/Chip';
import { FormText } from '../../../components/form/FormText';
import { space } from '../../../theme/tokens';

/** The format is free text. The chips only fill it in with the sport's usual ones. */
export function FormatField({ form, sport }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'format' });
  const usual = t(`challenges.formats.${sport}`, { returnObjects: true });
  return (
    <View style={styles.format}>
      <FormText
        form={form}
        name="format"
        label={t('challenges.form.format')}
        placeholder={t('challenges.form.formatPlaceholder')}
        icon="whistle-outline"
        max={MAX_LENGTH.name}
        optional
      />
      <ChipGroup
        label={t('challenges.form.usualFormats')}
        options={usual.map((value) => ({ value, label: value }))}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ format: { gap: space.xs } });
