export const CLASSROOM_LIMITS = {
  classNameLength: 80,
  membersPerClass: 500,
  teachersPerClass: 10,
  quizzesPerClass: 1000,
  classesPerUser: 100,
  classesCreatedPerDay: 30,
  wrongCodesPerHour: 15,
  titleLength: 120,
  questionsPerQuiz: 100,
  commentLength: 1000,
  submissionBytes: 100_000,
  uncertainWordCount: 100,
} as const;

export const AI_LIMITS = {
  minDraftCount: 3,
  maxDraftCount: 15,
  excludedBankIdCount: 1000,
  draftTimeoutMs: 30_000,
  callsPerUserPerDay: 60,
  callsPerProjectPerDay: 5000,
  imageBytes: 5 * 1024 * 1024,
} as const;
