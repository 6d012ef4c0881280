import {
  expandTopicIds,
  FAMILY_IDS,
  type TopicId,
  type TopicOrFamilyId,
} from '../tajweed/syllabus';

/** The inverse of `expandTopicIds`: a complete family is named by its own id. */
function collapseTopicIds(topicIds: readonly TopicId[]): TopicOrFamilyId[] {
  return FAMILY_IDS.flatMap<TopicOrFamilyId>((familyId) => {
    const familyTopicIds = expandTopicIds([familyId]);
    const selectedIds = familyTopicIds.filter((topicId) => topicIds.includes(topicId));
    return selectedIds.length === familyTopicIds.length ? familyId : selectedIds;
  });
}

export function getSelectionState(
  selection: readonly TopicOrFamilyId[],
  id: TopicOrFamilyId,
): boolean | 'mixed' {
  const selectedIds = expandTopicIds(selection);
  const topicIds = expandTopicIds([id]);
  if (topicIds.every((topicId) => selectedIds.includes(topicId))) return true;
  return topicIds.some((topicId) => selectedIds.includes(topicId)) ? 'mixed' : false;
}

/** Deselects `id` if all of its topics are selected, and selects all of them otherwise. */
export function toggleSelection(
  selection: readonly TopicOrFamilyId[],
  id: TopicOrFamilyId,
): TopicOrFamilyId[] {
  if (getSelectionState(selection, id) !== true) {
    return collapseTopicIds(expandTopicIds([...selection, id]));
  }
  const removedIds = expandTopicIds([id]);
  return collapseTopicIds(
    expandTopicIds(selection).filter((topicId) => !removedIds.includes(topicId)),
  );
}
