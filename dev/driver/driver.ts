import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { Timestamp } from 'firebase-admin/firestore';

import { buildUserDocument } from '../../domain/account/documents';
import type { FunctionInput, FunctionName, FunctionOutput } from '../../domain/api/contract';
import type { DraftQuestion, QuizSettings } from '../../domain/classroom/documents';
import {
  buildDraftQuestion,
  buildDraftQuiz,
  buildQuestionDocument,
} from '../../domain/classroom/draft';
import type { Language } from '../../domain/language';
import type { QuestionContent, QuestionResponse } from '../../domain/questions/question';
import type { IdTokenClaims } from '../../functions/src/core/authentication';
import type { Integrations, ServerContext } from '../../functions/src/core/context';
import { createServerContext } from '../../functions/src/core/createServerContext';
import type { Database } from '../../functions/src/core/database';
import { invokeFunction } from '../../functions/src/invokeFunction';

export interface DriverOptions extends Integrations {
  /** Defaults to `GCLOUD_PROJECT`. */
  projectId?: string;
}

export interface DriverUser {
  id: string;
  name: string;
  /** `null` for a child, who calls with a custom-token sign-in. */
  email: string | null;
  /** Defaults to the time of each call. */
  signedInAt?: number;
}

export interface DriverAdult extends DriverUser {
  email: string;
  password: string;
}

export interface UserOptions {
  email?: string;
  password?: string;
  language?: Language;
  institutionName?: string;
}

export interface DraftOptions extends Partial<QuizSettings> {
  /** The source defaults to `manual`. The question ids are `q1`, `q2` and so on. */
  questions: readonly (QuestionContent & Partial<DraftQuestion>)[];
}

export function getQuestionId(index: number): string {
  return `q${index + 1}`;
}

/** Arranges data on the emulators by calling the real handlers in this process. */
export class Driver {
  readonly server: ServerContext;
  readonly db: Database;
  private readonly app: App;
  private fixedNow: number | null = null;

  constructor({ projectId = process.env.GCLOUD_PROJECT, ...integrations }: DriverOptions = {}) {
    const hasEmulators =
      process.env.FIRESTORE_EMULATOR_HOST && process.env.FIREBASE_AUTH_EMULATOR_HOST;
    if (!hasEmulators || !projectId?.startsWith('demo-')) {
      throw new Error(
        'Driver needs FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST and a demo- projectId.',
      );
    }
    this.app = initializeApp({ projectId }, randomUUID());
    this.server = createServerContext(this.app, integrations, () => this.getNow());
    this.db = this.server.db;
  }

  getNow(): number {
    return this.fixedNow ?? Date.now();
  }

  /** Fixes the handlers' clock at `now`. `null` restores the system clock. */
  setNow(now: number | null): void {
    this.fixedNow = now;
  }

  /** Calls a function as `user`. A refusal rejects with an `ApiError`. */
  call<Name extends FunctionName>(
    user: DriverUser,
    name: Name,
    input: FunctionInput<Name>,
  ): Promise<FunctionOutput<Name>> {
    const token: IdTokenClaims = {
      uid: user.id,
      email: user.email ?? undefined,
      auth_time: Math.floor((user.signedInAt ?? this.getNow()) / 1000),
      firebase: { sign_in_provider: user.email ? 'password' : 'custom' },
    };
    return invokeFunction({ ...this.server, token }, name, input);
  }

  /** Creates an Auth user and its profile, as signing up does. */
  async createUser(name: string, options: UserOptions = {}): Promise<DriverAdult> {
    const { email = `${randomUUID()}@shaddah.test`, password = randomUUID() } = options;
    const { language = 'en', institutionName = null } = options;
    const { uid } = await this.server.auth.createUser({ email, password, displayName: name });
    const createdAt = Timestamp.fromMillis(this.getNow());
    await this.db.users
      .doc(uid)
      .create(buildUserDocument({ email, name, institutionName, language }, createdAt));
    return { id: uid, name, email, password };
  }

  async addChild(guardian: DriverUser, name: string): Promise<DriverUser> {
    const { childId } = await this.call(guardian, 'addChild', { requestId: randomUUID(), name });
    return { id: childId, name, email: null };
  }

  /** Creates a class and has each of `students` join it. */
  async createClass(
    teacher: DriverUser,
    name: string,
    students: readonly DriverUser[] = [],
  ): Promise<FunctionOutput<'createClass'>> {
    const classroom = await this.call(teacher, 'createClass', { requestId: randomUUID(), name });
    await Promise.all(
      students.map((student) => this.call(student, 'joinClass', { code: classroom.joinCode })),
    );
    return classroom;
  }

  /** Writes a draft as the Quiz Builder does, and returns its id. */
  async createDraft(teacher: DriverUser, classId: string, options: DraftOptions): Promise<string> {
    const { title = 'Noon sakinah', topicId = 'noon', difficulty, dueAt, questions } = options;
    const quizRef = this.db.quizzes.doc();
    const batch = this.db.firestore.batch();
    batch.create(
      quizRef,
      buildDraftQuiz({
        classId,
        authorId: teacher.id,
        title,
        topicId,
        difficulty,
        dueAt: dueAt ? Timestamp.fromMillis(dueAt) : null,
        createdAt: Timestamp.fromMillis(this.getNow()),
      }),
    );
    questions.forEach((content, index) => {
      const question = { ...buildDraftQuestion(content, content.source ?? 'manual'), ...content };
      const questionRef = this.db.getQuestionsRef(quizRef.id).doc(getQuestionId(index));
      batch.create(questionRef, buildQuestionDocument(question, quizRef.id, index));
    });
    await batch.commit();
    return quizRef.id;
  }

  /** Writes a draft, publishes it and returns its id. */
  async publishQuiz(teacher: DriverUser, classId: string, options: DraftOptions): Promise<string> {
    const quizId = await this.createDraft(teacher, classId, options);
    await this.call(teacher, 'publishQuiz', { quizId });
    return quizId;
  }

  /** Hands in `responses`, given in question order, to a quiz made by `createDraft`. */
  submitQuiz(
    student: DriverUser,
    quizId: string,
    responses: readonly QuestionResponse[],
    overrides: Partial<FunctionInput<'submitQuiz'>> = {},
  ): Promise<FunctionOutput<'submitQuiz'>> {
    return this.call(student, 'submitQuiz', {
      quizId,
      userId: student.id,
      attemptId: randomUUID(),
      submittedAt: this.getNow(),
      responses: Object.fromEntries(
        responses.map((response, index) => [getQuestionId(index), response]),
      ),
      ...overrides,
    });
  }

  async close(): Promise<void> {
    await this.db.firestore.terminate();
    await deleteApp(this.app);
  }
}
