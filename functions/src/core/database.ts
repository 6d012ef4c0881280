import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

import type {
  DeletionDocument,
  DeviceTokenDocument,
  FlashcardSessionDocument,
  GuardianshipDocument,
  ReviewDocument,
  SelfAttemptDocument,
  UserDocument,
} from '../../../domain/account/documents';
import type { NotificationDocument } from '../../../domain/account/notification';
import {
  COLLECTIONS,
  getMembershipId,
  getSubmissionId,
  KEY_DOCUMENT_ID,
  PAPER_DOCUMENT_ID,
  type VersionedDocument,
} from '../../../domain/api/collections';
import type {
  ClassDocument,
  DeletedDraftDocument,
  KeyDocument,
  MarksDocument,
  MembershipDocument,
  PaperDocument,
  QuestionDocument,
  QuizDocument,
  SubmissionDocument,
} from '../../../domain/classroom/documents';

export type StoredUser = UserDocument<Timestamp>;
export type StoredClass = ClassDocument<Timestamp>;
export type StoredMembership = MembershipDocument<Timestamp>;
export type StoredQuiz = QuizDocument<Timestamp>;
export type StoredSubmission = SubmissionDocument<Timestamp>;

interface JoinCodeDocument extends VersionedDocument {
  classId: string;
  /** The `regenerateCode` request that issued the code. */
  requestId: string | null;
}

interface RateLimitDocument extends VersionedDocument {
  /** `null` for a project-wide limit. */
  userId: string | null;
  count: number;
  expireAt: Timestamp;
}

/** Typed references to every collection. */
export class Database {
  readonly firestore: Firestore;
  readonly users: CollectionReference<StoredUser>;
  readonly guardianships: CollectionReference<GuardianshipDocument<Timestamp>>;
  readonly classes: CollectionReference<StoredClass>;
  readonly joinCodes: CollectionReference<JoinCodeDocument>;
  readonly memberships: CollectionReference<StoredMembership>;
  readonly quizzes: CollectionReference<StoredQuiz>;
  readonly deletedDrafts: CollectionReference<DeletedDraftDocument<Timestamp>>;
  readonly submissions: CollectionReference<StoredSubmission>;
  readonly marks: CollectionReference<MarksDocument>;
  readonly selfAttempts: CollectionReference<SelfAttemptDocument<Timestamp>>;
  readonly flashcardSessions: CollectionReference<FlashcardSessionDocument<Timestamp>>;
  readonly notifications: CollectionReference<NotificationDocument<Timestamp>>;
  readonly deviceTokens: CollectionReference<DeviceTokenDocument<Timestamp>>;
  readonly rateLimits: CollectionReference<RateLimitDocument>;
  readonly deletions: CollectionReference<DeletionDocument<Timestamp>>;

  constructor(firestore: Firestore) {
    this.firestore = firestore;
    this.users = this.getCollection(COLLECTIONS.users);
    this.guardianships = this.getCollection(COLLECTIONS.guardianships);
    this.classes = this.getCollection(COLLECTIONS.classes);
    this.joinCodes = this.getCollection(COLLECTIONS.joinCodes);
    this.memberships = this.getCollection(COLLECTIONS.memberships);
    this.quizzes = this.getCollection(COLLECTIONS.quizzes);
    this.deletedDrafts = this.getCollection(COLLECTIONS.deletedDrafts);
    this.submissions = this.getCollection(COLLECTIONS.submissions);
    this.marks = this.getCollection(COLLECTIONS.marks);
    this.selfAttempts = this.getCollection(COLLECTIONS.selfAttempts);
    this.flashcardSessions = this.getCollection(COLLECTIONS.flashcardSessions);
    this.notifications = this.getCollection(COLLECTIONS.notifications);
    this.deviceTokens = this.getCollection(COLLECTIONS.deviceTokens);
    this.rateLimits = this.getCollection(COLLECTIONS.rateLimits);
    this.deletions = this.getCollection(COLLECTIONS.deletions);
  }

  getReviewsRef(userId: string): CollectionReference<ReviewDocument<Timestamp>> {
    return this.getCollection(COLLECTIONS.users, userId, COLLECTIONS.reviews);
  }

  getMembershipRef(classId: string, userId: string): DocumentReference<StoredMembership> {
    return this.memberships.doc(getMembershipId(classId, userId));
  }

  getQuestionsRef(quizId: string): CollectionReference<QuestionDocument> {
    return this.getCollection(COLLECTIONS.quizzes, quizId, COLLECTIONS.questions);
  }

  getPaperRef(quizId: string): DocumentReference<PaperDocument> {
    return this.getContentRef<PaperDocument>(quizId).doc(PAPER_DOCUMENT_ID);
  }

  getKeyRef(quizId: string): DocumentReference<KeyDocument> {
    return this.getContentRef<KeyDocument>(quizId).doc(KEY_DOCUMENT_ID);
  }

  getSubmissionRef(quizId: string, userId: string): DocumentReference<StoredSubmission> {
    return this.submissions.doc(getSubmissionId(quizId, userId));
  }

  getMarksRef(quizId: string, userId: string): DocumentReference<MarksDocument> {
    return this.marks.doc(getSubmissionId(quizId, userId));
  }

  private getContentRef<Document>(quizId: string): CollectionReference<Document> {
    return this.getCollection(COLLECTIONS.quizzes, quizId, COLLECTIONS.content);
  }

  private getCollection<Document>(...segments: string[]): CollectionReference<Document> {
    return this.firestore.collection(segments.join('/')) as CollectionReference<Document>;
  }
}
