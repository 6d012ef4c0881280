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

/** Chains `boxes` from left to right. A box joins a chain if it lines up with one of its last three. */
export function chainBoxes<Item extends Box>(
  boxes: readonly Item[],
  maxGap: number,
  areAligned: (previous: Item, next: Item) => boolean,
): Item[][] {
  const chains: { items: Item[]; right: number }[] = [];
  let openChains: typeof chains = [];
  for (const box of [...boxes].sort((a, b) => a.left - b.left)) {
    openChains = openChains.filter(({ right }) => box.left - right < maxGap);
    let chain = openChains.find(({ items }) =>
      items.slice(-3).some((item) => areAligned(item, box)),
    );
    if (!chain) {
      chain = { items: [], right: box.right };
      chains.push(chain);
      openChains.push(chain);
    }
    chain.items.push(box);
    chain.right = Math.max(chain.right, box.right);
  }
  return chains.map((chain) => chain.items);
}

/** Indexes `boxes` in a grid. The result lists at least those within `distance` of a box, with repeats. */
export function createNeighborSearch<Item extends Box>(
  boxes: readonly Item[],
  distance: number,
): (box: Box) => Item[] {
  const cellSize = Math.max(1, 4 * distance);
  function listCellKeys({ left, top, right, bottom }: Box, padding: number): string[] {
    const keys: string[] = [];
    for (
      let row = Math.floor((top - padding) / cellSize);
      row * cellSize <= bottom + padding;
      row++
    ) {
      for (
        let column = Math.floor((left - padding) / cellSize);
        column * cellSize <= right + padding;
        column++
      ) {
        keys.push(`${row} ${column}`);
      }
    }
    return keys;
  }

  const boxesByCell = new Map<string, Item[]>();
  for (const box of boxes) {
    for (const key of listCellKeys(box, distance))
      boxesByCell.set(key, [...(boxesByCell.get(key) ?? []), box]);
  }
  return (box) => listCellKeys(box, 0).flatMap((key) => boxesByCell.get(key) ?? []);
}
