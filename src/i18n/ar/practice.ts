import type { ArabicCatalog } from '../arabicCatalog';
import type { practice as english } from '../en/practice';

export const practice: ArabicCatalog<typeof english> = {};
