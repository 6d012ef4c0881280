import type { FunctionName, FunctionOutput, ParsedInput } from '../../domain/api/contract';
import { registerDevice } from './accounts/registerDevice';
import { setName } from './accounts/setName';
import { createClass } from './classes/createClass';
import { joinClass } from './classes/joinClass';
import { leaveClass } from './classes/leaveClass';
import { setMember } from './classes/setMember';
import { regenerateCode, updateClass } from './classes/updateClass';
import { withAccount, withSignIn, type RequestContext } from './core/authentication';
import { reportCrash } from './crashes/reportCrash';
import { deleteAccount } from './deletion/deleteAccount';
import { draftQuiz } from './drafting/draftQuiz';
import { addChild } from './family/addChild';
import { getChildProgress } from './family/getChildProgress';
import { handOverChildAccount } from './family/handOverChildAccount';
import { deleteChild, getChildToken, renameChild } from './family/manageChild';
import { acceptHeldWork } from './grading/acceptHeldWork';
import { correctKey } from './grading/correctKey';
import { gradeSubmissions } from './grading/gradeSubmissions';
import { grantRetry } from './grading/grantRetry';
import { submitQuiz } from './grading/submitQuiz';
import { copyQuiz } from './quizzes/copyQuiz';
import { publishQuiz } from './quizzes/publishQuiz';
import { sendReminders } from './quizzes/sendReminders';
import { updateQuiz } from './quizzes/updateQuiz';
import { extractWorksheet } from './worksheets/extractWorksheet';

type Handlers = {
  [Name in FunctionName]: (
    context: RequestContext,
    input: ParsedInput<Name>,
  ) => Promise<FunctionOutput<Name>>;
};

export const HANDLERS: Handlers = {
  reportCrash,
  deleteAccount: withSignIn(deleteAccount),
  setName: withAccount(setName),
  registerDevice: withAccount(registerDevice),

  addChild: withAccount(addChild),
  getChildToken: withAccount(getChildToken),
  getChildProgress: withAccount(getChildProgress),
  renameChild: withAccount(renameChild),
  deleteChild: withAccount(deleteChild),
  handOverChildAccount: withAccount(handOverChildAccount),

  createClass: withAccount(createClass),
  regenerateCode: withAccount(regenerateCode),
  updateClass: withAccount(updateClass),
  joinClass: withAccount(joinClass),
  leaveClass: withAccount(leaveClass),
  setMember: withAccount(setMember),

  publishQuiz: withAccount(publishQuiz),
  updateQuiz: withAccount(updateQuiz),
  copyQuiz: withAccount(copyQuiz),
  sendReminders: withAccount(sendReminders),
  draftQuiz: withAccount(draftQuiz),
  extractWorksheet: withAccount(extractWorksheet),

  submitQuiz: withAccount(submitQuiz),
  gradeSubmissions: withAccount(gradeSubmissions),
  acceptHeldWork: withAccount(acceptHeldWork),
  correctKey: withAccount(correctKey),
  grantRetry: withAccount(grantRetry),
};
