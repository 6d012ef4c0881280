import { getCenterX, getHeight, getHorizontalGap, getWidth } from '../image/box';
import { getArea, type Component } from '../image/components';

/** Selects the small components that lie above or below a larger one: dots and diacritics. */
export function selectMarks(components: Component[], glyphHeight: number): Component[] {
  return components.filter(
    (mark) =>
      getHeight(mark) < 0.7 * glyphHeight &&
      components.some(
        (other) =>
          getArea(other) > getArea(mark) &&
          getHorizontalGap(other, mark) < 0.1 * glyphHeight &&
          (mark.bottom <= other.top + 1 ||
            mark.top >= other.bottom - 1 ||
            (other.left < getCenterX(mark) &&
              getCenterX(mark) < other.right &&
              getArea(other) > 2 * getArea(mark))),
      ),
  );
}

/** A dot is solid and compact. A vowel sign is a thin stroke, a ring or a curl. */
function isDot(mark: Component, glyphHeight: number): boolean {
  const fillRatio = getArea(mark) / (getWidth(mark) * getHeight(mark));
  return fillRatio > 0.7 && getHeight(mark) < 0.33 * glyphHeight;
}

/** Removes the vowel signs, which the Arabic model misreads as letters, and keeps the dots. */
export function removeVowelSigns(components: Component[], glyphHeight: number): Component[] {
  const marks = new Set(selectMarks(components, glyphHeight));
  return components.filter((component) => !marks.has(component) || isDot(component, glyphHeight));
}
