// Moving focus forces a layout, so it is skipped for pointer input.
let isKeyboardInUse = false;
document.addEventListener('keydown', () => (isKeyboardInUse = true), { capture: true });
document.addEventListener('pointerdown', () => (isKeyboardInUse = false), { capture: true });

function isDisplayed(element: Element): boolean {
  return !element.closest('[inert], [aria-hidden="true"]') && element.getClientRects().length > 0;
}

/** Makes the next Tab press continue from `heading`. */
export function focusHeading(heading: HTMLElement | null): void {
  if (!isKeyboardInUse || !heading) return;
  heading.tabIndex = -1;
  heading.focus({ preventScroll: true });
}

/** Focuses the first heading if the focused control was removed, disabled or covered. */
export function recoverLostFocus(): void {
  if (!isKeyboardInUse) return;
  const { activeElement } = document;
  if (activeElement?.matches(':not(body, :disabled)') && isDisplayed(activeElement)) return;
  const root = document.querySelector('[role="dialog"]') ?? document;
  const headings = Array.from(root.querySelectorAll<HTMLElement>('[role="heading"]'));
  focusHeading(headings.find(isDisplayed) ?? null);
}
