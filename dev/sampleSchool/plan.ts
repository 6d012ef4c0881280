import type { Language } from '../../domain/language';
import type { Difficulty } from '../../domain/questions/question';
import type { TopicOrFamilyId } from '../../domain/tajweed/syllabus';
import { SAMPLE_LOGINS } from './logins';

export interface QuizPlan {
  title: string;
  topicId: TopicOrFamilyId;
  difficulty: Difficulty;
  /** How many days ago it was created. It is due a week after that. */
  ageInDays: number;
  stage: 'draft' | 'submitted' | 'graded';
  /** The students who have not handed it in. */
  missingNames?: readonly string[];
}

export interface ClassPlan {
  name: string;
  language: Language;
  studentNames: readonly string[];
  quizzes: readonly QuizPlan[];
}

export const INSTITUTION_NAME = 'An-Noor Madrasa';
export const TERM_LENGTH_IN_DAYS = 70;

const STUDENT = SAMPLE_LOGINS.student.name;
export const CHILD_NAMES = ['Maryam Osman', 'Yahya Osman'] as const;

/** Each student's probability of answering a medium question correctly. */
export const ACCURACY_BY_NAME: Record<string, number> = {
  [STUDENT]: 0.86,
  [CHILD_NAMES[0]]: 0.92,
  [CHILD_NAMES[1]]: 0.72,
  'Amina Yusuf': 0.95,
  'Bilal Hassan': 0.78,
  'Hamza Ali': 0.55,
  'Idris Rahman': 0.68,
  'Zaynab Malik': 0.84,
  'عبد الله سالم': 0.88,
  'فاطمة أحمد': 0.93,
  'عمر خالد': 0.7,
};

const YEAR_3_NAMES = [
  STUDENT,
  ...CHILD_NAMES,
  'Amina Yusuf',
  'Bilal Hassan',
  'Hamza Ali',
  'Idris Rahman',
  'Zaynab Malik',
];

export const CLASS_PLANS: readonly ClassPlan[] = [
  {
    name: 'Year 3 Tajweed',
    language: 'en',
    studentNames: YEAR_3_NAMES,
    quizzes: [
      {
        title: 'Qalqalah',
        topicId: 'qalqalah',
        difficulty: 'easy',
        ageInDays: 63,
        stage: 'graded',
      },
      {
        title: 'Noon sakinah and tanween',
        topicId: 'noon',
        difficulty: 'easy',
        ageInDays: 52,
        stage: 'graded',
      },
      {
        title: 'Ikhfa',
        topicId: 'ikhfa-haqiqi',
        difficulty: 'medium',
        ageInDays: 42,
        stage: 'graded',
        missingNames: ['Idris Rahman'],
      },
      {
        title: 'Meem sakinah',
        topicId: 'meem',
        difficulty: 'medium',
        ageInDays: 31,
        stage: 'graded',
      },
      {
        title: 'Lam and ra',
        topicId: 'lam-ra',
        difficulty: 'medium',
        ageInDays: 23,
        stage: 'graded',
        missingNames: ['Hamza Ali'],
      },
      {
        title: 'The kinds of madd',
        topicId: 'madd',
        difficulty: 'hard',
        ageInDays: 15,
        stage: 'graded',
      },
      {
        title: 'Noon sakinah revision',
        topicId: 'noon',
        difficulty: 'medium',
        ageInDays: 8,
        stage: 'submitted',
        missingNames: ['Hamza Ali'],
      },
      {
        title: 'Natural madd',
        topicId: 'madd-tabii',
        difficulty: 'easy',
        ageInDays: 3,
        stage: 'submitted',
        missingNames: [STUDENT, ...CHILD_NAMES, 'Hamza Ali', 'Idris Rahman'],
      },
      {
        title: 'Starting and stopping',
        topicId: 'stopping',
        difficulty: 'medium',
        ageInDays: 1,
        stage: 'draft',
      },
    ],
  },
  {
    name: 'حلقة جزء عمّ',
    language: 'ar',
    studentNames: ['عبد الله سالم', 'فاطمة أحمد', 'عمر خالد', 'Amina Yusuf'],
    quizzes: [
      {
        title: 'أحكام النون الساكنة والتنوين',
        topicId: 'noon',
        difficulty: 'medium',
        ageInDays: 20,
        stage: 'graded',
      },
      {
        title: 'أحكام الميم الساكنة',
        topicId: 'meem',
        difficulty: 'medium',
        ageInDays: 4,
        stage: 'submitted',
        missingNames: ['عمر خالد', 'Amina Yusuf'],
      },
    ],
  },
  { name: 'Adult beginners', language: 'en', studentNames: [], quizzes: [] },
];
