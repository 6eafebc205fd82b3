import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

const STORED = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const SHOWN = { date: 'ddd, D MMM YYYY', time: 'LT' };
const BLANK = { date: '– – –', time: '–– : ––' };

/**
 * The phone's date or time picker. Values are wall-clock strings. The picker runs in UTC, so
 * neither the phone's zone nor its daylight saving can shift them.
 */
export function DateTimeInput({
  mode,
  value,
  onChange,
  label,
  minimum,
  disabled,
  style,
  textStyle,
}) {
  const read = (text) => moment.utc(text, STORED[mode]);
  const current = value || minimum || moment().startOf('hour').format(STORED[mode]);
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: read(current).toDate(),
    minimumDate: minimum ? read(minimum).toDate() : undefined,
    onValueChange: (_event, picked) => onChange(moment.utc(picked).format(STORED[mode])),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={[styles.field, style]}>
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant="dark"
          disabled={disabled}
          accessibilityLabel={label}
        />
      </View>
    );
  }

  // iOS's picker cannot be blank, so there the first tap fills it in.
  const open = () =>
    Platform.OS === 'ios' ? onChange(current) : DateTimePickerAndroid.open(picker);
  const shown = value ? read(value).format(SHOWN[mode]) : undefined;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      disabled={disabled}
      onPress={open}
      style={({ pressed }) => [styles.field, style, pressed && styles.pressed]}
    >
      <Text style={textStyle}>{shown ?? BLANK[mode]}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    alignSelf: 'stretch',
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
  },
  pressed: { opacity: 0.6 },
});
