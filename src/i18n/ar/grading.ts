import type { ArabicCatalog } from '../arabicCatalog';
import type { grading as english } from '../en/grading';

export const grading: ArabicCatalog<typeof english> = {};
