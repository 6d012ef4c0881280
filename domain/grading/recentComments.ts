const MAX_RECENT_COMMENT_COUNT = 5;

/** Puts `comment` first, without duplicates. An empty one changes nothing. */
export function addRecentComment(comments: string[], comment: string): string[] {
  if (comment === '') return comments;
  return [...new Set([comment, ...comments])].slice(0, MAX_RECENT_COMMENT_COUNT);
}
