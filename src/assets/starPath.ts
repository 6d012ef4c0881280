const VERTEX_COUNT = 16;

/** The ratio at which the star is exactly two overlapping squares. */
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** SVG path data for an eight-pointed star. `rotation` is in radians. */
export function createStarPath(
  center: { x: number; y: number },
  radius: number,
  rotation = 0,
): string {
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = rotation + (2 * Math.PI * index) / VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    const x = center.x + distance * Math.cos(angle);
    const y = center.y + distance * Math.sin(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
