import { TextInput, type ScrollView } from 'react-native';

/** Leaves room for the error message under the input. */
const BOTTOM_MARGIN = 32;

/** Scrolls down just enough to show the focused input, if it is inside `scrollView`. */
export function revealInput(scrollView: ScrollView): void {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
  if (!input || !viewport) return;
  const overflow =
    input.getBoundingClientRect().bottom + BOTTOM_MARGIN - viewport.getBoundingClientRect().bottom;
  if (viewport.contains(input) && overflow > 0) {
    scrollView.scrollTo({ y: viewport.scrollTop + overflow });
  }
}
