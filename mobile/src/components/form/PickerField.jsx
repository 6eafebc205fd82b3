import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Field, FieldBox } from './Field';

/** A field that opens a sheet. `value` is the text of what has been chosen. */
export function PickerField({ label, icon, value, placeholder, hint, error, style, ...props }) {
  const { t } = useTranslation();
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Tappable label={t('common.valued', { label, value: value ?? placeholder })} {...props}>
        <FieldBox icon={icon} invalid={Boolean(error)}>
          <Text
            variant="input"
            color={value ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.value}
          >
            {value ?? placeholder}
          </Text>
          <Icon name="chevron-down" size={sizes.icon.sm} color={colors.muted} />
        </FieldBox>
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, flexShrink: 1, minWidth: 0 } });
