import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import { revealInput } from '../../src/components/ui/revealInput';
import { Text } from '../../src/components/ui/Text';
import { TextField } from '../../src/components/ui/TextField';
import { LocaleView } from '../../src/i18n/LocaleView';

function renderIn(language, element) {
  render(<LocaleView language={language}>{element}</LocaleView>);
}

describe('Text', () => {
  it('isolates an Arabic phrase in an English sentence', () => {
    renderIn('en', <Text>Is إقلاب here?</Text>);
    expect(screen.getByText('\u200EIs \u2067إقلاب\u2069 here?')).toBeOnTheScreen();
  });

  it('starts each line of an Arabic text with a right-to-left mark', () => {
    renderIn('ar', <Text>{'نون\nميم'}</Text>);
    expect(screen.getByText('\u200Fنون\n\u200Fميم')).toBeOnTheScreen();
  });

  it('aligns to `left` in Arabic, which the native text view mirrors', () => {
    renderIn('ar', <Text>نون</Text>);
    expect(screen.getByText(/نون/)).toHaveStyle({ textAlign: 'left' });
  });
});

describe('TextField', () => {
  it.each([
    ['ar', '', 'right'],
    ['ar', 'Iqlab', 'left'],
    ['en', '', 'left'],
    ['en', 'إقلاب', 'right'],
  ])('in %s aligns "%s" to the %s', (language, value, textAlign) => {
    renderIn(language, <TextField label="Answer" value={value} />);
    expect(screen.getByLabelText('Answer')).toHaveStyle({ textAlign });
  });

  it('announces its error', () => {
    renderIn('en', <TextField label="Name" value="" error="Enter a name." />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
  });
});

describe('revealInput', () => {
  function revealInputAt(bottom) {
    const viewport = {
      scrollTop: 100,
      contains: () => true,
      getBoundingClientRect: () => ({ bottom: 400 }),
    };
    const scrollTo = jest.fn();
    TextInput.State.currentlyFocusedInput = () => ({ getBoundingClientRect: () => ({ bottom }) });
    revealInput({ getNativeScrollRef: () => viewport, scrollTo });
    return scrollTo;
  }

  it('scrolls a covered input into the viewport, with room for its error', () => {
    expect(revealInputAt(450)).toHaveBeenCalledWith({ y: 182 });
  });

  it('does not scroll for a visible input', () => {
    expect(revealInputAt(300)).not.toHaveBeenCalled();
  });
});
