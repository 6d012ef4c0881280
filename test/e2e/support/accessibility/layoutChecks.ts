// These functions run in the page, so each must be self-contained. A check returns the names of
// the elements that fail it.
export type LayoutCheck = (layout: Layout) => string[];

interface Layout {
  elements: HTMLElement[];
  /** Each block of text, with a box as wide as its longest line. */
  texts: { element: HTMLElement; box: DOMRect }[];
  controls: HTMLElement[];
}

/** Reads the visible elements of the topmost sheet, or of the screen if no sheet is open. */
export function readLayout(): Layout {
  function measureText(element: HTMLElement): DOMRect {
    const range = new Range();
    range.selectNodeContents(element);
    const lines = range.getBoundingClientRect();
    const box = element.getBoundingClientRect();
    // A space at the end of a line may hang outside the element.
    const left = Math.max(box.left, lines.left);
    return new DOMRect(left, box.top, Math.min(box.right, lines.right) - left, box.height);
  }

  const root = Array.from(document.querySelectorAll('[role="dialog"]')).at(-1) ?? document;
  const elements = Array.from(root.querySelectorAll<HTMLElement>(':not(svg, svg *)')).filter(
    (element) => element.checkVisibility({ visibilityProperty: true }),
  );
  const textSelector = ':is(div, h1, h2, h3):not(:empty, :has(:not(span)), [aria-hidden=true] *)';
  const controlSelector =
    ':is(button, input, textarea, [role=button], [role=link], [role=tab], [aria-checked]):not([aria-hidden=true] *)';
  return {
    elements,
    texts: elements
      .filter((element) => element.matches(textSelector))
      .map((element) => ({ element, box: measureText(element) })),
    controls: elements.filter((element) => element.matches(controlSelector)),
  };
}

export function findHorizontalOverflow({ elements }: Layout): string[] {
  const horizontalScrollers = elements.filter((element) => {
    const { overflowX, overflowY } = getComputedStyle(element);
    return overflowX === 'auto' && overflowY === 'hidden';
  });
  return elements
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .filter(
      (element) =>
        !horizontalScrollers.some((scroller) => scroller.contains(element.parentElement)),
    )
    .map((element) => element.ariaLabel ?? element.innerText);
}

export function findSmallTargets({ controls }: Layout): string[] {
  const minTargetSize = 44;
  return controls
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minTargetSize)
    .map((element) => element.ariaLabel ?? element.innerText);
}

/** Text that is truncated, or that extends beyond its own box or the box of an ancestor. */
export function findClippedText({ texts }: Layout): string[] {
  function exceedsAncestor(element: HTMLElement, box: DOMRect): boolean {
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { display, position, overflowX, overflowY } = getComputedStyle(ancestor);
      if (display === 'contents') continue;
      const { left, right, top, bottom } = ancestor.getBoundingClientRect();
      if (overflowX === 'auto') return false;
      if (box.left < left - 1 || box.right > right + 1) return true;
      if (overflowY === 'auto') return false;
      if (box.top < top - 1 || box.bottom > bottom + 1) return true;
      if (position === 'fixed') return false;
    }
    return false;
  }

  function exceedsOwnBox(element: HTMLElement): boolean {
    const isHeightClipped = getComputedStyle(element).overflowY !== 'visible';
    return (
      element.scrollWidth > element.clientWidth + 1 ||
      (isHeightClipped && element.scrollHeight > element.clientHeight + 1)
    );
  }

  return texts
    .filter(({ element, box }) => exceedsOwnBox(element) || exceedsAncestor(element, box))
    .map(({ element }) => element.innerText);
}

/** Text and controls that cover one another within one scrolling region. */
export function findOverlaps({ elements, texts, controls }: Layout): string[] {
  const scrollers = elements.filter((element) =>
    getComputedStyle(element).overflow.includes('auto'),
  );
  const controlBoxes = controls.map((element) => ({
    element,
    box: element.getBoundingClientRect(),
  }));
  const items = [...controlBoxes, ...texts].map(({ element, box }) => ({
    element,
    box,
    name: element.ariaLabel ?? element.textContent,
    scroller: scrollers.findLast((scroller) => scroller.contains(element.parentElement)),
  }));

  function hasIntersection(first: DOMRect, second: DOMRect): boolean {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > 1 && height > 1;
  }

  return items.flatMap((item, index) =>
    items
      .slice(index + 1)
      .filter((other) => other.scroller === item.scroller && hasIntersection(item.box, other.box))
      .filter((other) => !item.element.contains(other.element))
      .map((other) => `${item.name} / ${other.name}`),
  );
}

/** Words that wrap in the middle because their box is too narrow. An email or a URL may wrap. */
export function findSplitWords({ elements }: Layout): string[] {
  function isSplit(node: Node, { 0: word, index }: RegExpExecArray): boolean {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    const lineTops = Array.from(range.getClientRects())
      .filter(({ width }) => width > 0)
      .map(({ top }) => Math.round(top));
    return new Set(lineTops).size > 1;
  }

  return elements
    .flatMap((element) => Array.from(element.childNodes))
    .filter((node): node is Text => node instanceof Text && !/\w\.[a-z]{2}/.test(node.data))
    .flatMap((node) =>
      Array.from(node.data.matchAll(/[\p{L}\p{M}\p{N}%]{2,}/gu))
        .filter((match) => isSplit(node, match))
        .map(([word]) => word),
    );
}

/** A screen or sheet whose header and footer leave its content under 40% of the viewport. */
export function findShortScrollRegions({ elements }: Layout): string[] {
  return elements
    .filter((element) => element.matches('div') && getComputedStyle(element).overflowY === 'auto')
    .filter(
      ({ clientHeight, scrollHeight }) => clientHeight < Math.min(scrollHeight, innerHeight * 0.4),
    )
    .map(({ clientHeight }) => `${clientHeight} points high`);
}

export function findUnreachableControls({ elements }: Layout): string[] {
  const scrollers = elements.filter((element) => getComputedStyle(element).overflowY === 'auto');
  return elements
    .filter((element) => element.tabIndex === 0)
    .filter((element) => !scrollers.some((scroller) => scroller.contains(element.parentElement)))
    .filter((element) => {
      const { top, bottom } = element.getBoundingClientRect();
      return top < -1 || bottom > innerHeight + 1;
    })
    .map((element) => element.ariaLabel ?? element.innerText);
}
