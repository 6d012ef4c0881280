import { toLocalDay } from '../../domain/practice/days';
import { useCurrentTime } from './useCurrentTime';

/** The device's calendar day as `YYYY-MM-DD`. It follows midnight while the app stays open. */
export function useToday(): string {
  return toLocalDay(useCurrentTime());
}
