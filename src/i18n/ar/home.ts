import type { ArabicCatalog } from '../arabicCatalog';
import type { home as english } from '../en/home';

export const home: ArabicCatalog<typeof english> = {};
