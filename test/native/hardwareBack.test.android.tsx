import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { flushUpdates, launchApp, pressButton, startAccountSession } from './support/app';
import { getVisibleText } from './support/hostTree';

async function pressBack() {
  await flushUpdates();
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

beforeAll(() => startAccountSession());

it('asks before it discards a typed class name', async () => {
  await launchApp('shaddah://new-class');
  fireEvent.changeText(screen.getByLabelText('Class name'), 'Year 4');
  await pressBack();
  expect(getVisibleText()).toContain('Discard what you typed?');
});

it('returns from the imported questions to the pasted text', async () => {
  const text = '1. Name the rule.\nAnswer: Iqlab';
  await launchApp('shaddah://quizzes/draft/import');
  fireEvent.changeText(screen.getByLabelText('Questions to import'), text);
  await pressButton('Read questions');
  expect(getVisibleText()).toContain('1 question found');
  await pressBack();
  expect(screen.getByLabelText('Questions to import')).toHaveDisplayValue(text);
});
