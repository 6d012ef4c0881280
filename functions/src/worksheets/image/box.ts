/** `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getCenterX(box: Box): number {
  return (box.left + box.right) / 2;
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

/** Negative when the boxes overlap horizontally. */
export function getHorizontalGap(first: Box, second: Box): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

/** Negative when the boxes overlap vertically. */
export function getVerticalGap(first: Box, second: Box): number {
  return Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);
}

export function getBoundingBox(boxes: readonly Box[]): Box {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) {
    bounds.left = Math.min(bounds.left, box.left);
    bounds.top = Math.min(bounds.top, box.top);
    bounds.right = Math.max(bounds.right, box.right);
    bounds.bottom = Math.max(bounds.bottom, box.bottom);
  }
  return bounds;
}

/** Groups `boxes` from left to right, starting a group at each horizontal gap over `maxGap`. */
export function splitAtGaps<Item extends Box>(boxes: readonly Item[], maxGap: number): Item[][] {
  const groups: Item[][] = [];
  let right = -Infinity;
  for (const box of [...boxes].sort((a, b) => a.left - b.left)) {
    if (box.left - right > maxGap) groups.push([]);
    groups.at(-1)?.push(box);
    right = Math.max(right, box.right);
  }
  return groups;
}

/** Chains `boxes` from left to right. A box joins a chain if it continues one of its last three. */
export function chainBoxes<Item extends Box>(
  boxes: readonly Item[],
  continuesBox: (previous: Item, next: Item) => boolean,
): Item[][] {
  const chains: Item[][] = [];
  for (const box of [...boxes].sort((a, b) => a.left - b.left)) {
    const chain = chains.find((items) => items.slice(-3).some((item) => continuesBox(item, box)));
    if (chain) chain.push(box);
    else chains.push([box]);
  }
  return chains;
}
