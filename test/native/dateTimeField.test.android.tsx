import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimeField } from '../../src/components/ui/DateTimeField';

const PICKED_DATE = new Date(2027, 0, 20, 12);
const PICKED_DATE_TIME = new Date(2027, 0, 20, 18, 30);

const openPicker = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
const onChange = jest.fn();

function openField(mode) {
  render(<DateTimeField label="Due date" mode={mode} value={Date.now()} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button'));
}

function pickValue(date) {
  openPicker.mock.lastCall[0].onValueChange({}, date);
}

it('opens the time picker on the picked date', () => {
  openField('datetime');
  pickValue(PICKED_DATE);
  expect(openPicker.mock.calls).toMatchObject([
    [{ mode: 'date' }],
    [{ mode: 'time', value: PICKED_DATE }],
  ]);
});

it('reports a value only after the time is picked', () => {
  openField('datetime');
  pickValue(PICKED_DATE);
  pickValue(PICKED_DATE_TIME);
  expect(onChange.mock.calls).toEqual([[PICKED_DATE_TIME.getTime()]]);
});

it('opens only the time picker in time mode', () => {
  openField('time');
  expect(openPicker.mock.calls).toMatchObject([[{ mode: 'time' }]]);
});
