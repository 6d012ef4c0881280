import { TOPIC_IDS, TOPIC_IDS_BY_FAMILY, type TopicId } from '../../tajweed/syllabus';

/** For each rule, the rules that learners mistake it for. Its distractors come from these. */
// prettier-ignore
const NEIGHBOURS: Partial<Record<TopicId, readonly TopicId[]>> = {
  'heavy-letters': ['qalqalah', 'ghunnah', 'ra-heavy'],
  qalqalah: ['heavy-letters', 'ghunnah', 'idgham-mutajanisayn', 'izhar-halqi'],
  'izhar-halqi': ['ikhfa-haqiqi', 'idgham-ghunnah', 'iqlab', 'izhar-mutlaq', 'izhar-shafawi'],
  'idgham-ghunnah': ['idgham-no-ghunnah', 'ikhfa-haqiqi', 'izhar-halqi', 'izhar-mutlaq', 'iqlab'],
  'idgham-no-ghunnah': ['idgham-ghunnah', 'ikhfa-haqiqi', 'izhar-halqi', 'iqlab', 'saktah'],
  'izhar-mutlaq': ['idgham-ghunnah', 'izhar-halqi', 'ikhfa-haqiqi', 'izhar-shafawi'],
  iqlab: ['ikhfa-haqiqi', 'idgham-ghunnah', 'izhar-halqi', 'idgham-shafawi', 'izhar-shafawi'],
  'ikhfa-haqiqi': ['izhar-halqi', 'idgham-ghunnah', 'idgham-no-ghunnah', 'iqlab', 'ikhfa-shafawi'],
  ghunnah: ['izhar-halqi', 'izhar-shafawi', 'qalqalah'],
  'ikhfa-shafawi': ['izhar-shafawi', 'idgham-shafawi', 'ikhfa-haqiqi'],
  'idgham-shafawi': ['izhar-shafawi', 'ikhfa-shafawi', 'iqlab'],
  'izhar-shafawi': ['ikhfa-shafawi', 'idgham-shafawi', 'izhar-halqi'],
  'lam-qamariyyah': ['lam-shamsiyyah'],
  'lam-shamsiyyah': ['lam-qamariyyah'],
  'lam-allah-heavy': ['lam-allah-light'],
  'lam-allah-light': ['lam-allah-heavy'],
  'ra-heavy': ['ra-light', 'ra-either'],
  'ra-light': ['ra-heavy', 'ra-either'],
  'ra-either': ['ra-heavy', 'ra-light'],
  'madd-tabii': ['madd-muttasil', 'madd-munfasil', 'madd-arid', 'madd-leen', 'madd-lazim-kalimi'],
  'madd-badal': ['madd-muttasil', 'madd-munfasil', 'madd-iwad', 'madd-lazim-kalimi', 'hamzat-wasl'],
  'madd-iwad': ['madd-arid', 'madd-badal', 'madd-leen', 'madd-silah-sughra'],
  'madd-silah-sughra': ['madd-silah-kubra', 'madd-badal', 'madd-iwad', 'madd-leen'],
  'madd-muttasil': ['madd-munfasil', 'madd-lazim-kalimi', 'madd-badal', 'madd-tabii'],
  'madd-munfasil': ['madd-muttasil', 'madd-lazim-kalimi', 'madd-badal', 'madd-silah-sughra'],
  'madd-silah-kubra': ['madd-silah-sughra', 'madd-muttasil', 'madd-badal', 'madd-lazim-kalimi'],
  'madd-arid': ['madd-leen', 'madd-iwad', 'madd-lazim-kalimi', 'madd-muttasil'],
  'madd-leen': ['madd-arid', 'madd-tabii', 'madd-iwad', 'madd-lazim-kalimi', 'madd-muttasil'],
  'madd-lazim-kalimi': ['madd-lazim-harfi', 'madd-muttasil', 'madd-munfasil', 'madd-arid'],
  'madd-lazim-harfi': ['madd-lazim-kalimi', 'madd-muttasil', 'madd-munfasil', 'madd-arid'],
  'idgham-mutamathilayn': ['idgham-mutajanisayn', 'idgham-mutaqaribayn', 'qalqalah'],
  'idgham-mutajanisayn': ['idgham-mutamathilayn', 'idgham-mutaqaribayn', 'qalqalah'],
  'idgham-mutaqaribayn': ['idgham-mutamathilayn', 'idgham-mutajanisayn', 'saktah'],
  'hamzat-wasl': ['madd-badal'],
  saktah: ['idgham-no-ghunnah', 'idgham-mutaqaribayn', 'ikhfa-haqiqi', 'iqlab'],
};

/** Each name on the left is, in some textbook, also a name for each rule on the right. */
// prettier-ignore
const OVERLAPPING_NAMES: readonly (readonly [readonly TopicId[], readonly TopicId[]])[] = [
  [['ghunnah'], ['idgham-ghunnah', 'iqlab', 'ikhfa-haqiqi', 'ikhfa-shafawi', 'idgham-shafawi']],
  [['ikhfa-shafawi'], ['iqlab']],
  [['idgham-ghunnah'], ['idgham-shafawi']],
  [TOPIC_IDS_BY_FAMILY.mergers, ['idgham-ghunnah', 'idgham-no-ghunnah', 'idgham-shafawi', 'lam-shamsiyyah']],
  [['madd-tabii'], ['madd-badal', 'madd-iwad', 'madd-silah-sughra']],
  [['madd-munfasil'], ['madd-silah-kubra']],
  [['madd-arid'], ['madd-leen']],
];

export function listNeighbours(topicId: TopicId): readonly TopicId[] {
  return NEIGHBOURS[topicId] ?? [];
}

/** The rules for which `topicId` can be a wrong answer. */
export function listTopicsMistakenFor(topicId: TopicId): TopicId[] {
  return TOPIC_IDS.filter(
    (other) => listNeighbours(other).includes(topicId) && !haveOverlappingNames(other, topicId),
  );
}

export function haveOverlappingNames(first: TopicId, second: TopicId): boolean {
  return OVERLAPPING_NAMES.some(
    ([left, right]) =>
      (left.includes(first) && right.includes(second)) ||
      (left.includes(second) && right.includes(first)),
  );
}
