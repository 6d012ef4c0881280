import { FAMILY_IDS, TOPIC_IDS_BY_FAMILY, type FamilyId } from '../../domain/tajweed/syllabus';
import type { Family } from './topic';

const FAMILY_NAMES: Record<FamilyId, Omit<Family, 'id' | 'topicIds'>> = {
  letters: { nameEn: 'Letters', nameAr: 'الحروف', shortName: { en: 'Letters', ar: 'الحروف' } },
  noon: {
    nameEn: 'Noon sakinah and tanween',
    nameAr: 'النون الساكنة والتنوين',
    shortName: { en: 'Noon', ar: 'النون' },
  },
  meem: {
    nameEn: 'Ghunnah and meem sakinah',
    nameAr: 'الغنة والميم الساكنة',
    shortName: { en: 'Meem', ar: 'الميم' },
  },
  'lam-ra': {
    nameEn: 'Lam and ra',
    nameAr: 'اللام والراء',
    shortName: { en: 'Lam, ra', ar: 'اللام والراء' },
  },
  madd: { nameEn: 'Madd', nameAr: 'المد', shortName: { en: 'Madd', ar: 'المد' } },
  mergers: {
    nameEn: 'Other mergers',
    nameAr: 'إدغام الحروف',
    shortName: { en: 'Mergers', ar: 'الإدغام' },
  },
  stopping: {
    nameEn: 'Starting and stopping',
    nameAr: 'الوقف والابتداء',
    shortName: { en: 'Stopping', ar: 'الوقف' },
  },
};

export function getFamily(id: FamilyId): Family {
  return { id, ...FAMILY_NAMES[id], topicIds: TOPIC_IDS_BY_FAMILY[id] };
}

/** The seven families in teaching order. */
export const FAMILIES: readonly Family[] = FAMILY_IDS.map(getFamily);
