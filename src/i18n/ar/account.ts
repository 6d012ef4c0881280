import type { ArabicCatalog } from '../arabicCatalog';
import type { account as english } from '../en/account';

export const account: ArabicCatalog<typeof english> = {};
