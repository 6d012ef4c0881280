/** SVG path data for the shaddah mark, centered on the origin and about 380 units wide. */
export const SHADDAH_PATH = `
  M -150 -52 C -186 10 -190 128 -98 128 C -50 128 -18 100 0 56 C 16 78 42 88 72 88
  C 170 88 190 -20 160 -122 Q 156 -132 146 -126 L 122 -110 Q 114 -104 117 -94
  C 136 -26 128 26 78 26 C 38 26 26 -14 20 -76 Q 18 -88 8 -84 L -18 -72 Q -26 -68 -26 -58
  C -24 14 -42 66 -90 66 C -134 66 -134 14 -116 -46 Q -114 -60 -126 -60 Q -144 -62 -150 -52 Z`;
