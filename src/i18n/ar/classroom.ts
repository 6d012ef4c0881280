import type { ArabicCatalog } from '../arabicCatalog';
import type { classroom as english } from '../en/classroom';

export const classroom: ArabicCatalog<typeof english> = {};
