import { LAM_ALLAH_HEAVY_QUESTIONS } from './lamRa/lamAllahHeavy';
import { LAM_ALLAH_LIGHT_QUESTIONS } from './lamRa/lamAllahLight';
import { LAM_QAMARIYYAH_QUESTIONS } from './lamRa/lamQamariyyah';
import { LAM_SHAMSIYYAH_QUESTIONS } from './lamRa/lamShamsiyyah';
import { RA_EITHER_QUESTIONS } from './lamRa/raEither';
import { RA_HEAVY_QUESTIONS } from './lamRa/raHeavy';
import { RA_LIGHT_QUESTIONS } from './lamRa/raLight';
import { HEAVY_LETTERS_QUESTIONS } from './letters/heavyLetters';
import { MAKHARIJ_QUESTIONS } from './letters/makharij';
import { QALQALAH_QUESTIONS } from './letters/qalqalah';
import { SIFAT_QUESTIONS } from './letters/sifat';
import { MADD_ARID_QUESTIONS } from './madd/maddArid';
import { MADD_BADAL_QUESTIONS } from './madd/maddBadal';
import { MADD_IWAD_QUESTIONS } from './madd/maddIwad';
import { MADD_LAZIM_HARFI_QUESTIONS } from './madd/maddLazimHarfi';
import { MADD_LAZIM_KALIMI_QUESTIONS } from './madd/maddLazimKalimi';
import { MADD_LEEN_QUESTIONS } from './madd/maddLeen';
import { MADD_MUNFASIL_QUESTIONS } from './madd/maddMunfasil';
import { MADD_MUTTASIL_QUESTIONS } from './madd/maddMuttasil';
import { MADD_SILAH_KUBRA_QUESTIONS } from './madd/maddSilahKubra';
import { MADD_SILAH_SUGHRA_QUESTIONS } from './madd/maddSilahSughra';
import { MADD_TABII_QUESTIONS } from './madd/maddTabii';
import { GHUNNAH_QUESTIONS } from './meem/ghunnah';
import { IDGHAM_SHAFAWI_QUESTIONS } from './meem/idghamShafawi';
import { IKHFA_SHAFAWI_QUESTIONS } from './meem/ikhfaShafawi';
import { IZHAR_SHAFAWI_QUESTIONS } from './meem/izharShafawi';
import { IDGHAM_MUTAJANISAYN_QUESTIONS } from './mergers/idghamMutajanisayn';
import { IDGHAM_MUTAMATHILAYN_QUESTIONS } from './mergers/idghamMutamathilayn';
import { IDGHAM_MUTAQARIBAYN_QUESTIONS } from './mergers/idghamMutaqaribayn';
import { IDGHAM_GHUNNAH_QUESTIONS } from './noon/idghamGhunnah';
import { IDGHAM_NO_GHUNNAH_QUESTIONS } from './noon/idghamNoGhunnah';
import { IKHFA_HAQIQI_QUESTIONS } from './noon/ikhfaHaqiqi';
import { IQLAB_QUESTIONS } from './noon/iqlab';
import { IZHAR_HALQI_QUESTIONS } from './noon/izharHalqi';
import { IZHAR_MUTLAQ_QUESTIONS } from './noon/izharMutlaq';
import { HAMZAT_WASL_QUESTIONS } from './stopping/hamzatWasl';
import { SAKTAH_QUESTIONS } from './stopping/saktah';
import { WAQF_SIGNS_QUESTIONS } from './stopping/waqfSigns';
import type { WrittenQuestion } from './writtenQuestion';

export type { WrittenQuestion } from './writtenQuestion';

/** Every written question, with topics in teaching order. */
export const WRITTEN_QUESTIONS: readonly WrittenQuestion[] = [
  ...MAKHARIJ_QUESTIONS,
  ...SIFAT_QUESTIONS,
  ...HEAVY_LETTERS_QUESTIONS,
  ...QALQALAH_QUESTIONS,
  ...IZHAR_HALQI_QUESTIONS,
  ...IDGHAM_GHUNNAH_QUESTIONS,
  ...IDGHAM_NO_GHUNNAH_QUESTIONS,
  ...IZHAR_MUTLAQ_QUESTIONS,
  ...IQLAB_QUESTIONS,
  ...IKHFA_HAQIQI_QUESTIONS,
  ...GHUNNAH_QUESTIONS,
  ...IKHFA_SHAFAWI_QUESTIONS,
  ...IDGHAM_SHAFAWI_QUESTIONS,
  ...IZHAR_SHAFAWI_QUESTIONS,
  ...LAM_QAMARIYYAH_QUESTIONS,
  ...LAM_SHAMSIYYAH_QUESTIONS,
  ...LAM_ALLAH_HEAVY_QUESTIONS,
  ...LAM_ALLAH_LIGHT_QUESTIONS,
  ...RA_HEAVY_QUESTIONS,
  ...RA_LIGHT_QUESTIONS,
  ...RA_EITHER_QUESTIONS,
  ...MADD_TABII_QUESTIONS,
  ...MADD_BADAL_QUESTIONS,
  ...MADD_IWAD_QUESTIONS,
  ...MADD_SILAH_SUGHRA_QUESTIONS,
  ...MADD_MUTTASIL_QUESTIONS,
  ...MADD_MUNFASIL_QUESTIONS,
  ...MADD_SILAH_KUBRA_QUESTIONS,
  ...MADD_ARID_QUESTIONS,
  ...MADD_LEEN_QUESTIONS,
  ...MADD_LAZIM_KALIMI_QUESTIONS,
  ...MADD_LAZIM_HARFI_QUESTIONS,
  ...IDGHAM_MUTAMATHILAYN_QUESTIONS,
  ...IDGHAM_MUTAJANISAYN_QUESTIONS,
  ...IDGHAM_MUTAQARIBAYN_QUESTIONS,
  ...HAMZAT_WASL_QUESTIONS,
  ...WAQF_SIGNS_QUESTIONS,
  ...SAKTAH_QUESTIONS,
];
