import type { TopicId } from '../domain/tajweed/syllabus';
import { MISLEADING_REFS } from './misleadingAyat';

/** Ayat added to the default bank for rules, or cases of a rule, that juz 30 has too few of. */
// prettier-ignore
export const LISTED_REFS_BY_TOPIC: Partial<Record<TopicId, readonly string[]>> = {
  'izhar-halqi': ['41:32', '68:3', '37:101', '55:70'],
  'izhar-mutlaq': ['37:6', '16:122', '3:148', '30:7', '40:39', '61:4', '9:110', '13:4'],
  iqlab: ['56:6', '68:11', '56:24', '70:1', '77:50', '37:146'],
  'ikhfa-shafawi': ['26:133', '37:87', '68:40', '70:33', '18:103', '23:58', '23:59'],
  'idgham-shafawi': ['26:60', '37:42', '44:59', '56:58'],
  'lam-allah-heavy': ['26:108', '37:40', '37:96', '20:8', '39:62'],
  'lam-allah-light': [
    '53:25', '53:62', '37:182', '3:150', '33:3', '39:14', '39:66', '53:58',
    '2:244', '13:20', '13:28', '24:42', '30:5',
  ],
  'ra-heavy': ['44:59', '2:43', '6:7', '52:1', '35:20'],
  'ra-light': ['74:2', '20:26', '70:5', '35:19', '6:18', '67:14', '38:1'],
  'ra-either': ['26:63', '54:16', '54:18', '54:39', '44:23', '26:52', '12:99', '34:12'],
  'madd-tabii': ['20:1'],
  'madd-silah-kubra': ['20:31', '72:20', '53:50', '56:79', '11:104', '26:65'],
  'madd-leen': ['55:17'],
  'madd-lazim-kalimi': ['55:64', '69:1', '37:1', '37:165', '55:15'],
  'madd-lazim-harfi': ['2:1', '7:1', '10:1', '19:1', '26:1', '36:1', '38:1', '40:1', '42:2', '50:1', '68:1'],
  'idgham-mutamathilayn': ['20:29', '26:84', '74:53', '2:16', '27:28', '26:63', '16:128', '18:78', '7:205', '5:61'],
  'idgham-mutajanisayn': ['74:14', '54:15', '19:33', '3:122', '43:39', '10:89', '27:22', '11:42'],
  'idgham-mutaqaribayn': ['23:93', '23:97', '23:118', '4:158', '23:29', '17:24', '17:80', '6:147', '21:56', '28:85', '20:114', '77:20'],
  'hamzat-wasl': ['54:1', '20:24', '36:21', '15:46', '20:31', '7:55'],
  'waqf-signs': [
    '36:76', '6:36', '10:65', '29:26', '3:34', '16:17', '3:51', '3:74', '16:16', '51:21', '6:67',
    '38:19', '50:34', '44:28', '39:33', '5:9', '16:32', '2:2', '2:195',
  ],
  saktah: ['36:52', '75:27'],
};

/** Ayat from which no new question is generated. Stored questions on them still open. */
// prettier-ignore
export const EXCLUDED_REFS: ReadonlySet<string> = new Set([
  // The Amiri Quran font draws the hamzah of the fourth word over the ra.
  '2:72',
  // A word has more than one permitted reading, or a spelling that needs a teacher.
  '2:245', '3:1', '6:143', '6:144', '7:69', '10:51', '10:59', '10:91', '11:41', '12:11', '26:176',
  '27:36', '27:59', '38:13', '41:44', '49:11', '52:37', '68:6', '69:28', '76:4',
  ...MISLEADING_REFS,
]);
