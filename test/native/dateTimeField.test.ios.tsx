import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimeField } from '../../src/components/ui/DateTimeField';

it('reports the value of the native picker in epoch milliseconds', () => {
  const onChange = jest.fn();
  const timestamp = Date.UTC(2027, 0, 20, 18, 30);
  render(<DateTimeField label="Due date" value={Date.now()} onChange={onChange} />);
  fireEvent(screen.getByLabelText('Due date'), 'change', { nativeEvent: { timestamp } });
  expect(onChange.mock.calls).toEqual([[timestamp]]);
});
