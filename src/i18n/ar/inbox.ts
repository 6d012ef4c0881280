import type { ArabicCatalog } from '../arabicCatalog';
import type { inbox as english } from '../en/inbox';

export const inbox: ArabicCatalog<typeof english> = {};
