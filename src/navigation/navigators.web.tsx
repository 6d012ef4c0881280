// In a browser, the library's stack discards a covered screen's layout and its tabs paint every
// visited screen. These navigators use the same routers, and keep a covered screen's layout unpainted.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import {
  memo,
  useLayoutEffect,
  useState,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { TabBarProps } from './TabBar';

interface SceneProps {
  descriptor: { render: () => ReactNode } | undefined;
  isFocused: boolean;
}

function clearSelection(): void {
  getSelection()?.removeAllRanges();
}

/** Mounts its screen when it is first focused. */
const Scene = memo(function Scene({ descriptor, isFocused }: SceneProps): ReactElement | null {
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);
  // Chromium searches a covered screen on every frame while the caret is in it.
  useLayoutEffect(() => (isFocused ? clearSelection : undefined), [isFocused]);
  if (!isMounted) return null;
  return (
    <div inert={!isFocused} style={isFocused ? SCENE_STYLE : COVERED_SCENE_STYLE}>
      {descriptor?.render()}
    </div>
  );
});

interface SceneListProps {
  state: { index: number; routes: readonly { key: string }[] };
  descriptors: Record<string, SceneProps['descriptor']>;
}

function SceneList({ state, descriptors }: SceneListProps): ReactElement {
  return (
    <div style={LIST_STYLE}>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} descriptor={descriptors[key]} isFocused={index === state.index} />
      ))}
    </div>
  );
}

function StackNavigator(props: { children: ReactNode }): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(<SceneList state={state} descriptors={descriptors} />);
}

interface TabNavigatorProps {
  tabBar: (props: TabBarProps) => ReactNode;
  children: ReactNode;
}

function TabNavigator({ tabBar: renderTabBar, ...props }: TabNavigatorProps): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  return render(
    <>
      <SceneList state={state} descriptors={descriptors} />
      {renderTabBar({ state, navigation })}
    </>,
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
export const Tabs = createNavigatorFactory(TabNavigator)();

const LIST_STYLE: CSSProperties = { flex: 1, position: 'relative' };
const SCENE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};
// The opacity hides it in Safari before version 18, which has no `content-visibility`.
const COVERED_SCENE_STYLE: CSSProperties = {
  ...SCENE_STYLE,
  contentVisibility: 'hidden',
  opacity: 0,
};
