import type { ArabicCatalog } from '../arabicCatalog';
import type { authoring as english } from '../en/authoring';

export const authoring: ArabicCatalog<typeof english> = {};
