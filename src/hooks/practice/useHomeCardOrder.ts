import { useMemo, useState } from 'react';

import { isActiveTeacher } from '../../../domain/classroom/quizProgress';
import {
  listHomeCards,
  TEACHER_CARD_ORDER,
  type HomeCardId,
} from '../../../domain/practice/homeCards';
import type { ErrorCode } from '../../services/errors';
import { useMemberships } from '../useMemberships';
import { useChangeProfile, useProfile } from '../useProfile';
import { useAccount } from '../useSession';

export interface HomeCardOrder {
  cardIds: HomeCardId[];
  isDragging: boolean;
  /** The failure of the last save. */
  error: ErrorCode | null;
  startDrag: () => void;
  /** Also ends a drag. It works offline. */
  saveOrder: (cardIds: HomeCardId[]) => Promise<void>;
}

export function useHomeCardOrder(): HomeCardOrder {
  const canTeach = useAccount().kind === 'adult';
  const savedOrder = useProfile().data?.homeCardOrder;
  const isTeacher = useMemberships().data?.some(isActiveTeacher) ?? false;
  const changeProfile = useChangeProfile();
  const [isDragging, setIsDragging] = useState(false);
  const [error, setError] = useState<ErrorCode | null>(null);
  const cardIds = useMemo(() => {
    const defaultOrder = isTeacher ? TEACHER_CARD_ORDER : [];
    return listHomeCards(savedOrder?.length ? savedOrder : defaultOrder, canTeach);
  }, [savedOrder, isTeacher, canTeach]);

  function startDrag(): void {
    setIsDragging(true);
  }

  async function saveOrder(homeCardOrder: HomeCardId[]): Promise<void> {
    setIsDragging(false);
    if (homeCardOrder.join() === cardIds.join()) return;
    const result = await changeProfile({ homeCardOrder });
    setError(result.ok ? null : result.error);
  }

  return { cardIds, isDragging, error, startDrag, saveOrder };
}
