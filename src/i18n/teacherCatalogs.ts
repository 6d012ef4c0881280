// Importing this file adds the messages of the teacher's screens. They are separate so that they
// load with those screens, not before the first one.
import { LANGUAGES } from '../../domain/language';
import { authoring as arAuthoring } from './ar/authoring';
import { grading as arGrading } from './ar/grading';
import { insights as arInsights } from './ar/insights';
import { authoring } from './en/authoring';
import { grading } from './en/grading';
import { insights } from './en/insights';
import { I18N } from './i18n';

export const TEACHER_CATALOGS = {
  en: { authoring, grading, insights },
  ar: { authoring: arAuthoring, grading: arGrading, insights: arInsights },
};

for (const language of LANGUAGES) {
  I18N[language].addResourceBundle(language, 'translation', TEACHER_CATALOGS[language]);
}
