// Importing this file adds the messages that only deferred screens use. They are separate so that
// they load with those screens, not before the first one.
import { LANGUAGES } from '../../domain/language';
import { account as arAccount } from './ar/account';
import { authoring as arAuthoring } from './ar/authoring';
import { classroom as arClassroom } from './ar/classroom';
import { grading as arGrading } from './ar/grading';
import { insights as arInsights } from './ar/insights';
import { account } from './en/account';
import { authoring } from './en/authoring';
import { classroom } from './en/classroom';
import { grading } from './en/grading';
import { insights } from './en/insights';
import { I18N } from './i18n';

export const DEFERRED_CATALOGS = {
  en: { account, authoring, classroom, grading, insights },
  ar: {
    account: arAccount,
    authoring: arAuthoring,
    classroom: arClassroom,
    grading: arGrading,
    insights: arInsights,
  },
};

for (const language of LANGUAGES) {
  I18N[language].addResourceBundle(language, 'translation', DEFERRED_CATALOGS[language]);
}
