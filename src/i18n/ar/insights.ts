import type { ArabicCatalog } from '../arabicCatalog';
import type { insights as english } from '../en/insights';

export const insights: ArabicCatalog<typeof english> = {};
