import type { ArabicCatalog } from '../arabicCatalog';
import type { home as english } from '../en/home';

export const home: ArabicCatalog<typeof english> = {
  welcome: {
    headline: 'لنتعلّم التجويد،',
    headlineAccent: 'حكمًا كل يوم.',
    message: 'اختبارات قصيرة وبطاقات مراجعة، وحدك أو مع صفك.',
    trySample: 'تجربة اختبار قصير',
    browseLessons: 'الدروس والبطاقات',
    browseHint: 'التدرّب دون حساب',
    about: 'عن التطبيق',
    footnote: 'التجربة لا تحتاج إلى حساب. بلا إعلانات.',
  },
  cards: {
    ruleOfTheDay: 'حكم اليوم',
    continuePractice: 'متابعة التدريب',
    assignedQuizzes: 'الاختبارات المطلوبة',
    flashcards: 'بطاقات المراجعة',
    myClasses: 'صفوفي',
    teacherTools: 'أدوات المعلّم',
  },
  switchAccount: 'تبديل الحساب',
  openDueQuiz: 'لديك اختبار مطلوب',
  ruleLanguage: 'لغة هذه البطاقة',
  lastFlashcards: 'آخر مرة: {{withoutHelp}} من {{total}} دون مساعدة',
  streak: {
    start: 'لنبدأ المواظبة',
    startHint: 'يكفي اختبار واحد',
    keepGoing: 'بقي تدريب اليوم',
    doneToday: 'أتممت تدريب اليوم',
    week: 'أيام التدريب هذا الأسبوع: {{dayCount}}',
  },
  order: {
    title: 'ترتيب البطاقات',
    dragHint: 'اضغط مطوّلًا على بطاقة لنقلها.',
    moveUp: 'نقل إلى أعلى: {{name}}',
    moveDown: 'نقل إلى أسفل: {{name}}',
    position: 'ترتيب «{{name}}» الآن {{number}} من {{total}}.',
  },
};
