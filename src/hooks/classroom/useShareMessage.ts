import { shareMessage } from '../../services/share/shareMessage';
import type { ShareMethod } from '../../services/share/shareMethod';
import { useAction, type Action } from '../useAction';

export function useShareMessage(): Action<string, ShareMethod> {
  return useAction(shareMessage);
}
