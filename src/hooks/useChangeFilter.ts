import { NavigationContext } from '@react-navigation/native';
import type { NotifyOnChangeProps, QueryClient, QueryKey } from '@tanstack/react-query';
import { useContext } from 'react';
import type { Fetched } from '../services/queries/fetched';

/**
 * A query's `notifyOnChangeProps`. Opening a screen refetches queries that the screens under it
 * share, and those render again only if the value or the error changes.
 */
export function useChangeFilter(
  queryClient: QueryClient | undefined,
  key: QueryKey,
): NotifyOnChangeProps {
  const navigation = useContext(NavigationContext);

  function readValue(): unknown {
    return queryClient?.getQueryData<Fetched<unknown>>(key)?.value;
  }

  const renderedValue = readValue();
  return () => {
    const isCovered = navigation?.isFocused() === false;
    const isUnchanged = renderedValue !== undefined && readValue() === renderedValue;
    return isCovered && isUnchanged ? ['error'] : undefined;
  };
}
