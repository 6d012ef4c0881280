import { getCurrentStreak } from '../../../domain/practice/streak';
import { useProfile } from '../useProfile';
import { useToday } from '../useToday';

/** 0 for a guest. */
export function useStreakDays(): number {
  return getCurrentStreak(useProfile().data?.practiceDays ?? [], useToday());
}
