// Loaded only through `loadBackend`. Code outside this directory imports its types only.
export * from './account';
export * from './callFunction';
export * from './classMembers';
export * from './classes';
export * from './connection';
export * from './deletionImpact';
export * from './drafts';
export * from './grading';
export * from './guardianships';
export * from './memberSubmissions';
export * from './memberships';
export * from './notifications';
export * from './practice';
export * from './profile';
export * from './quizzes';
export * from './sendOperation';
export * from './signIn';
