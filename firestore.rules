rules_version = '2';

// Clients write only documents that they own, through field allow-lists. Whatever crosses users
// or grants a role is written by Cloud Functions. A path without a rule is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    // Mirrors isSessionValid in functions/src/core/authentication.ts. A custom token counts only
    // while its guardianship exists. A child's uid counts with a password only for the email that a
    // handover wrote to the profile, not for one that the child linked. Adults cost no lookup.
    function isSignedIn() {
      return request.auth != null
        && (request.auth.token.firebase.sign_in_provider == 'custom'
          ? exists(getPath('guardianships', request.auth.uid))
          : (!request.auth.uid.matches('child-.*')
            || get(getPath('users', request.auth.uid)).data.email == request.auth.token.email));
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && isSignedIn();
    }

    // An ID token outlives its account by up to an hour, so writes also check the tombstone.
    function canWriteAs(userId) {
      return isUser(userId) && !exists(getPath('deletions', userId));
    }

    function getMembership(classId) {
      return get(getPath('memberships', classId + '_' + request.auth.uid)).data;
    }

    function isMember(classId) {
      return isSignedIn() && getMembership(classId).status == 'active';
    }

    function isTeacher(classId) {
      return isMember(classId) && getMembership(classId).role == 'teacher';
    }

    function canEditDraft(quiz) {
      return quiz.state == 'draft'
        && canWriteAs(quiz.authorId)
        && isTeacher(quiz.classId)
        && !getMembership(quiz.classId).classArchived;
    }

    function hasFields(data, fields) {
      return data.schemaVersion == 1
        && data.keys().toSet() == fields.concat(['schemaVersion']).toSet();
    }

    function listIfPresent(data, field) {
      return field in data ? [field] : [];
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Underscores are reserved for composite ids.
    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,128}');
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    // Rules have no loops, so this bounds the items' combined length.
    function isTextList(value, maxCount, maxItemLength) {
      return value is list
        && value.size() <= maxCount
        && value.join('').size() <= value.size() * maxItemLength;
    }

    function isCount(value, max) {
      return value is int && value >= 0 && value <= max;
    }

    function isDay(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isOptionalTime(value) {
      return value == null || value is timestamp;
    }

    match /users/{userId} {
      function isValidProfile(user) {
        return hasFields(user, ['email', 'name', 'institutionName', 'language', 'homeCardOrder',
            'practiceDays', 'streakDays', 'lastPracticeDate', 'notificationsEnabled',
            'inboxClearedAt', 'createdAt']
            .concat(listIfPresent(user, 'topicResults')).concat(listIfPresent(user, 'editTimes')))
          && isText(user.name, 60) && user.name.trim() != ''
          && isOptionalText(user.institutionName, 80)
          && user.language in ['en', 'ar']
          && isTextList(user.homeCardOrder, 20, 40)
          && isTextList(user.practiceDays, 4000, 10)
          && isCount(user.streakDays, 4000)
          && (user.lastPracticeDate == null || isDay(user.lastPracticeDate))
          && user.get('topicResults', {}) is map && user.get('topicResults', {}).size() <= 100
          && user.get('editTimes', {}) is map && user.get('editTimes', {}).size() <= 20
          && user.notificationsEnabled is bool
          && isOptionalTime(user.inboxClearedAt)
          && user.createdAt is timestamp;
      }

      allow get: if isUser(userId);
      allow create: if canWriteAs(userId)
        && isValidProfile(request.resource.data)
        && request.resource.data.email.lower() == request.auth.token.email.lower();
      allow update: if canWriteAs(userId)
        && isValidProfile(request.resource.data)
        && changesOnly(['institutionName', 'language', 'homeCardOrder', 'practiceDays',
          'streakDays', 'lastPracticeDate', 'topicResults', 'notificationsEnabled',
          'inboxClearedAt', 'editTimes']);

      match /reviews/{itemId} {
        function isValidReview(review) {
          return hasFields(review, ['kind', 'topicId', 'questionId', 'schedule', 'dueDay',
              'reviewedAt', 'syncedAt'])
            && review.kind in ['card', 'mistake']
            && isText(review.topicId, 40)
            && isOptionalText(review.questionId, 200)
            && review.schedule is map && review.schedule.size() <= 16
            && isDay(review.dueDay)
            && review.reviewedAt is timestamp
            && review.syncedAt is timestamp;
        }

        allow read, delete: if isUser(userId);
        allow create: if canWriteAs(userId) && isValidReview(request.resource.data);
        allow update: if canWriteAs(userId)
          && isValidReview(request.resource.data)
          && request.resource.data.reviewedAt >= resource.data.reviewedAt;
      }
    }

    match /selfAttempts/{attemptId} {
      function isValidAttempt(attempt) {
        return hasFields(attempt, ['userId', 'topicIds', 'questionIds', 'responses', 'language',
            'correct', 'total', 'takenAt'])
          && isTextList(attempt.topicIds, 100, 40)
          && isTextList(attempt.questionIds, 100, 200)
          && isTextList(attempt.responses, 100, 1000)
          && attempt.language in ['en', 'ar']
          && isCount(attempt.total, 100)
          && isCount(attempt.correct, attempt.total)
          && attempt.takenAt is timestamp;
      }

      allow read: if isUser(resource.data.userId);
      allow create: if canWriteAs(request.resource.data.userId)
        && isValidAttempt(request.resource.data);
      // The outbox resends a write whose acknowledgement was lost.
      allow update: if canWriteAs(resource.data.userId) && changesOnly([]);
    }

    match /flashcardSessions/{sessionId} {
      function isValidSession(session) {
        return hasFields(session, ['userId', 'topicIds', 'total', 'withoutHelp', 'endedAt'])
          && isTextList(session.topicIds, 100, 40)
          && isCount(session.total, 1000)
          && isCount(session.withoutHelp, session.total)
          && session.endedAt is timestamp;
      }

      allow read: if isUser(resource.data.userId);
      allow create: if canWriteAs(request.resource.data.userId)
        && isValidSession(request.resource.data);
      allow update: if canWriteAs(resource.data.userId) && changesOnly([]);
    }

    match /guardianships/{childId} {
      allow read: if isUser(resource.data.guardianId);
      allow get: if isUser(childId);
    }

    match /deletions/{userId} {
      // Not isUser: the documents that it looks up for a child's uid may be deleted already.
      allow get: if request.auth != null && request.auth.uid == userId;
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if canWriteAs(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /deviceTokens/{tokenId} {
      allow read: if isUser(resource.data.userId);
      allow delete: if resource == null ? isSignedIn() : isUser(resource.data.userId);
    }

    match /topics/{topicId} {
      allow read: if true;
    }

    match /classes/{classId} {
      allow get: if isTeacher(classId);
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || isTeacher(resource.data.classId);
    }

    match /submissions/{submissionId} {
      allow read: if isUser(resource.data.userId) || isTeacher(resource.data.classId);
    }

    match /marks/{submissionId} {
      allow read: if isTeacher(resource.data.classId);
    }

    match /deletedDrafts/{quizId} {
      allow get: if isTeacher(resource.data.classId);
    }

    match /quizzes/{quizId} {
      function hasValidSettings(quiz) {
        return isText(quiz.title, 120)
          && isOptionalText(quiz.topicId, 40)
          && quiz.difficulty in ['easy', 'medium', 'hard']
          && isOptionalTime(quiz.dueAt)
          && quiz.get('editTimes', {}) is map;
      }

      function isNewDraft(quiz) {
        return hasFields(quiz, ['classId', 'authorId', 'title', 'topicId', 'difficulty', 'dueAt',
            'state', 'questionCount', 'createdAt', 'publishedAt', 'closesAt', 'latestDueAt',
            'firstReleasedAt', 'remindedAt'].concat(listIfPresent(quiz, 'editTimes')))
          && isId(quiz.classId)
          && quiz.createdAt is timestamp
          && quiz.questionCount == 0
          && [quiz.publishedAt, quiz.closesAt, quiz.latestDueAt, quiz.firstReleasedAt,
            quiz.remindedAt].hasOnly([null]);
      }

      allow read: if isTeacher(resource.data.classId)
        || (isMember(resource.data.classId) && resource.data.state in ['published', 'closed']);
      allow create: if isId(quizId)
        && isNewDraft(request.resource.data)
        && hasValidSettings(request.resource.data)
        && canEditDraft(request.resource.data)
        && !exists(getPath('deletedDrafts', quizId));
      // The revision check denies a batch that was built before another device's edit.
      allow update: if changesOnly(['title', 'topicId', 'difficulty', 'dueAt', 'editTimes',
          'revision'])
        && request.resource.data.revision == resource.data.get('revision', 0) + 1
        && hasValidSettings(request.resource.data)
        && canEditDraft(resource.data);

      match /questions/{questionId} {
        // getAfter lets one batch create a draft together with its questions.
        function canEditQuestions() {
          return canEditDraft(getAfter(getPath('quizzes', quizId)).data);
        }

        function needsReview(question) {
          return question.source in ['ai_topic', 'ai_scan', 'import'];
        }

        function isAyahQuote(ayah) {
          return ayah.keys().hasOnly(['ref', 'words'])
            && isText(ayah.ref, 7)
            && ayah.words is list && ayah.words.size() <= 150;
        }

        // A question may be incomplete while it is edited. publishQuiz validates it fully.
        function isValidQuestion(question) {
          return hasFields(question, ['quizId', 'topicId', 'type', 'prompt', 'options', 'ayah',
              'answerKey', 'answerKeys', 'explanation', 'source', 'reviewState', 'uncertainWords',
              'bankId', 'order'])
            && question.quizId == quizId
            && isOptionalText(question.topicId, 40)
            && question.type in ['mcq', 'truefalse', 'short', 'multi']
            && isText(question.prompt, 1000)
            && isTextList(question.options, 6, 200)
            && (question.ayah == null || isAyahQuote(question.ayah))
            && isText(question.answerKey, 200)
            && isTextList(question.answerKeys, 6, 200)
            && isText(question.explanation, 1000)
            && question.reviewState in ['pending', 'approved', 'rejected']
            && (needsReview(question)
              ? (question.reviewState != 'approved' || question.answerKeys.size() > 0)
              : question.source in ['manual', 'bank'])
            && isTextList(question.uncertainWords, 100, 200)
            && isOptionalText(question.bankId, 200)
            && question.order is int;
        }

        allow read: if isTeacher(get(getPath('quizzes', quizId)).data.classId);
        allow create: if isId(questionId)
          && isValidQuestion(request.resource.data)
          && (!needsReview(request.resource.data) || request.resource.data.reviewState == 'pending')
          && canEditQuestions();
        allow update: if isValidQuestion(request.resource.data)
          && request.resource.data.source == resource.data.source
          && canEditQuestions();
        allow delete: if canEditQuestions();
      }

      match /content/paper {
        allow get: if isMember(resource.data.classId);
      }

      match /content/key {
        allow get: if isTeacher(resource.data.classId);
      }
    }
  }
}
