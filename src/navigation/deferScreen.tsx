import type { ComponentType, ReactElement } from 'react';

import { QueryContent, Screen } from '../components/ui/core';
import type * as DeferredScreens from '../screens/deferredScreens';
import { createLazyResource, useLazyResource } from '../utils/lazyResource';

export const deferredScreensResource = createLazyResource(
  () => import('../screens/deferredScreens'),
);

/** A screen from the deferred chunk, with a skeleton until the chunk has loaded. */
export function deferScreen(exportName: keyof typeof DeferredScreens): ComponentType<object> {
  return function DeferredScreen(props: object): ReactElement {
    const { value: screens, error } = useLazyResource(deferredScreensResource);
    if (!screens) {
      return (
        <Screen>
          <QueryContent query={{ data: undefined, error, refetch: deferredScreensResource.load }}>
            {() => null}
          </QueryContent>
        </Screen>
      );
    }
    const LoadedScreen = screens[exportName] as ComponentType<object>;
    return <LoadedScreen {...props} />;
  };
}
