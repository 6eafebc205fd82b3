import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from '../src/components/DateTimeInput';

const LABEL = 'Kick-off';

function show(props) {
  const onChange = jest.fn();
  render(<DateTimeInput label={LABEL} onChange={onChange} {...props} />);
  return { onChange, field: screen.getByLabelText(LABEL) };
}

afterEach(() => jest.restoreAllMocks());

test('on iOS the first tap fills a blank date with the earliest allowed', () => {
  const { onChange, field } = show({ mode: 'date', value: '', minimum: '2027-03-14' });
  fireEvent.press(field);
  expect(onChange).toHaveBeenCalledWith('2027-03-14');
});

test('on iOS a picked time comes back as wall-clock text', () => {
  const { onChange, field } = show({ mode: 'time', value: '02:30' });
  fireEvent(field, 'change', { nativeEvent: { timestamp: Date.UTC(2027, 2, 14, 23, 45) } });
  expect(onChange).toHaveBeenCalledWith('23:45');
});

test("on Android the dialog works in UTC, so the phone's zone cannot move the day", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const { onChange, field } = show({ mode: 'date', value: '2027-03-14' });
  fireEvent.press(field);

  const [dialog] = open.mock.lastCall;
  expect(dialog).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-03-14T00:00Z') });
  dialog.onValueChange({}, new Date('2027-03-20T00:00Z'));
  expect(onChange).toHaveBeenCalledWith('2027-03-20');
});
