// Moving focus forces a layout, so it is skipped for pointer input.
let isKeyboardInUse = false;
document.addEventListener('keydown', () => (isKeyboardInUse = true), { capture: true });
document.addEventListener('pointerdown', () => (isKeyboardInUse = false), { capture: true });

function isDisplayed(element: Element): boolean {
  return element.getClientRects().length > 0 && !element.closest('[aria-hidden="true"]');
}

/** Makes the next Tab press continue from `heading`. */
export function focusHeading(heading: HTMLElement | null): void {
  if (!isKeyboardInUse || !heading) return;
  heading.tabIndex = -1;
  heading.focus({ preventScroll: true });
}

/** Focuses the screen's first heading if the focused control was removed or covered. */
export function recoverLostFocus(): void {
  if (!isKeyboardInUse) return;
  const { activeElement, body } = document;
  if (activeElement && activeElement !== body && isDisplayed(activeElement)) return;
  const headings = Array.from(document.querySelectorAll<HTMLElement>('[role="heading"]'));
  focusHeading(headings.find(isDisplayed) ?? null);
}
