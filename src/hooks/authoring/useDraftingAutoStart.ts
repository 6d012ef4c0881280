import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { RouteProps } from '../../navigation/routes';

/** Calls `startDrafting` once if the `AiDraft` route was opened with `shouldStart`. */
export function useDraftingAutoStart(startDrafting: () => unknown): void {
  const navigation = useNavigation<RouteProps<'AiDraft'>['navigation']>();
  const { shouldStart } = useRoute<RouteProps<'AiDraft'>['route']>().params;
  const consumeRequest = useEffectEvent(() => {
    navigation.setParams({ shouldStart: undefined });
    startDrafting();
  });
  useEffect(() => {
    if (shouldStart) consumeRequest();
  }, [shouldStart]);
}
