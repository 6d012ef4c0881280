/** Topic ids by family, both in teaching order. User data stores them: never rename or remove one. */
export const TOPIC_IDS_BY_FAMILY = {
  letters: ['makharij', 'sifat', 'heavy-letters', 'qalqalah'],
  noon: [
    'izhar-halqi',
    'idgham-ghunnah',
    'idgham-no-ghunnah',
    'izhar-mutlaq',
    'iqlab',
    'ikhfa-haqiqi',
  ],
  meem: ['ghunnah', 'ikhfa-shafawi', 'idgham-shafawi', 'izhar-shafawi'],
  'lam-ra': [
    'lam-qamariyyah',
    'lam-shamsiyyah',
    'lam-allah-heavy',
    'lam-allah-light',
    'ra-heavy',
    'ra-light',
    'ra-either',
  ],
  madd: [
    'madd-tabii',
    'madd-badal',
    'madd-iwad',
    'madd-silah-sughra',
    'madd-muttasil',
    'madd-munfasil',
    'madd-silah-kubra',
    'madd-arid',
    'madd-leen',
    'madd-lazim-kalimi',
    'madd-lazim-harfi',
  ],
  mergers: ['idgham-mutamathilayn', 'idgham-mutajanisayn', 'idgham-mutaqaribayn'],
  stopping: ['hamzat-wasl', 'waqf-signs', 'saktah'],
} as const;

export type FamilyId = keyof typeof TOPIC_IDS_BY_FAMILY;
export type TopicId = (typeof TOPIC_IDS_BY_FAMILY)[FamilyId][number];
export type TopicOrFamilyId = TopicId | FamilyId;

export const FAMILY_IDS = Object.keys(TOPIC_IDS_BY_FAMILY) as readonly FamilyId[];
export const TOPIC_IDS: readonly TopicId[] = Object.values(TOPIC_IDS_BY_FAMILY).flat();

const FAMILY_ID_BY_TOPIC = Object.fromEntries(
  FAMILY_IDS.flatMap((familyId) =>
    TOPIC_IDS_BY_FAMILY[familyId].map((topicId) => [topicId, familyId]),
  ),
) as Partial<Record<TopicOrFamilyId, FamilyId>>;

export function isFamilyId(id: unknown): id is FamilyId {
  return FAMILY_IDS.includes(id as FamilyId);
}

export function isTopicId(id: unknown): id is TopicId {
  return TOPIC_IDS.includes(id as TopicId);
}

export function isTopicOrFamilyId(id: unknown): id is TopicOrFamilyId {
  return isTopicId(id) || isFamilyId(id);
}

/** A server document can hold an `id` from a later release, which counts as the first family. */
export function getFamilyId(id: TopicOrFamilyId): FamilyId {
  return isFamilyId(id) ? id : (FAMILY_ID_BY_TOPIC[id] ?? 'letters');
}

/** Replaces each family id with its topic ids. The result is deduplicated and in teaching order. */
export function expandTopicIds(ids: readonly TopicOrFamilyId[]): TopicId[] {
  return TOPIC_IDS.filter((topicId) => ids.includes(topicId) || ids.includes(getFamilyId(topicId)));
}
