export function revealInput(): void {
  const element = document.activeElement;
  if (element?.matches('input, textarea')) element.scrollIntoView({ block: 'nearest' });
}
