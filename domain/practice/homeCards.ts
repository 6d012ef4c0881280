/** In the default order. The ids are stored in profiles: never rename one. */
export const HOME_CARD_IDS = [
  'ruleOfTheDay',
  'continuePractice',
  'assignedQuizzes',
  'flashcards',
  'myClasses',
  'teacherTools',
] as const;

export type HomeCardId = (typeof HOME_CARD_IDS)[number];

/** Stands in for a teacher's saved order until they reorder the cards. */
export const TEACHER_CARD_ORDER: readonly HomeCardId[] = ['teacherTools'];

function isHomeCardId(id: string): id is HomeCardId {
  return HOME_CARD_IDS.includes(id as HomeCardId);
}

/** Ignores unknown and repeated ids in `savedOrder`, and appends the cards that it lacks. */
export function listHomeCards(savedOrder: readonly string[], canTeach: boolean): HomeCardId[] {
  const cardIds = new Set([...savedOrder.filter(isHomeCardId), ...HOME_CARD_IDS]);
  if (!canTeach) cardIds.delete('teacherTools');
  return [...cardIds];
}
