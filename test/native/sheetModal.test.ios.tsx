import { BaseNavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SheetModal } from '../../src/components/ui/SheetModal';

function NamedModal({ name, children }) {
  return (
    <SheetModal label={name} onRequestClose={jest.fn()}>
      <Text>{name}</Text>
      {children}
    </SheetModal>
  );
}

function SiblingModals({ names }) {
  return names.map((name) => <NamedModal key={name} name={name} />);
}

function renderModals(element) {
  render(element, { wrapper: BaseNavigationContainer });
}

function listPresentedNames() {
  return screen.queryAllByText(/./).map((text) => text.props.children);
}

function finishDismissal() {
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(finishDismissal);

it('presents only the first of two siblings', () => {
  renderModals(<SiblingModals names={['first', 'second']} />);
  expect(listPresentedNames()).toEqual(['first']);
});

it('presents a replacement only after the dismissal has finished', () => {
  renderModals(<SiblingModals names={['first']} />);
  screen.rerender(<SiblingModals names={['second']} />);
  expect(listPresentedNames()).toEqual([]);
  finishDismissal();
  expect(listPresentedNames()).toEqual(['second']);
});

it('presents a nested modal over its parent', () => {
  renderModals(
    <NamedModal name="parent">
      <NamedModal name="child" />
    </NamedModal>,
  );
  expect(listPresentedNames()).toEqual(['parent', 'child']);
});
