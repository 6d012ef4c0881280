import { useFocusEffect } from '@react-navigation/native';
import { setStatusBarStyle } from 'expo-status-bar';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE, createStyles, SPACING, useColors, useIsLargeText } from '../../theme';
import { Bar } from './Bar';
import { Hero } from './Hero';
import { HeroOverscroll } from './HeroOverscroll';
import { recoverLostFocus } from './keyboardFocus';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollScrim, useScrollPosition } from './scrollEffects';

/** The height of the offline strip above the screen, which keyboard avoidance must add. */
export const ScreenTopOffsetContext = createContext(0);

/** Whether a tab bar under the screen takes the bottom safe-area inset. */
export const TabBarContext = createContext(false);

export interface ScreenFrameProps extends Partial<Omit<ScreenHeaderProps, 'isOnHero'>> {
  /** Shown under the header of a screen without a hero. It scrolls only with large text. */
  toolbar?: ReactNode;
  /** Content of the dark green hero, which then holds the header and scrolls with the page. */
  hero?: ReactNode;
  /** How far the content reaches up over the hero, in points. The content must start with a card. */
  heroOverlap?: number;
  /** The main actions. They stay above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Enables pull to refresh. The indicator shows until the returned promise settles. */
  onRefresh?: () => unknown;
}

export interface ScrollSlots {
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle' | 'refreshControl'>;
  scrollingHeader: ReactNode;
  bottomPadding: number;
}

function useRefreshControl(
  onRefresh: ScreenFrameProps['onRefresh'],
  hasHero: boolean,
): ScrollViewProps['refreshControl'] {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setIsRefreshing(false);
  }
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={hasHero ? colors.onHero : colors.primary}
        // A hero scrolls under the status bar, which would hide the indicator.
        progressViewOffset={hasHero ? insets.top : 0}
      />
    )
  );
}

/** The header, hero, footer and insets that `Screen` and `ListScreen` put around their scroller. */
export function ScreenFrame({
  title,
  toolbar,
  hero,
  heroOverlap = 0,
  footer,
  onRefresh,
  children: renderScroller,
  ...headerProps
}: ScreenFrameProps & { children: (slots: ScrollSlots) => ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topOffset = useContext(ScreenTopOffsetContext);
  const isAboveTabBar = useContext(TabBarContext);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const hasHero = Boolean(hero);
  const refreshControl = useRefreshControl(onRefresh, hasHero);
  const scrollPosition = useScrollPosition();
  const statusBarStyle = hasHero || topOffset > 0 ? 'light' : 'auto';
  useFocusEffect(useCallback(() => setStatusBarStyle(statusBarStyle), [statusBarStyle]));
  useFocusEffect(recoverLostFocus);
  // Any render can remove or disable the focused control.
  useEffect(recoverLostFocus);
  // Large text leaves the content too little room between a fixed header and the footer.
  const isHeaderFixed = !useIsLargeText() && !hasHero;

  const titleRow = title !== undefined && (
    <ScreenHeader {...headerProps} title={title} isOnHero={hasHero} />
  );
  const header = hasHero ? (
    <Hero overlap={heroOverlap} scrollPosition={scrollPosition}>
      {titleRow && <Bar>{titleRow}</Bar>}
      {hero}
    </Hero>
  ) : (
    <Bar style={styles.header}>
      {titleRow}
      {toolbar}
    </Bar>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topOffset}
      style={[styles.screen, !hasHero && { paddingTop: insets.top }]}
    >
      {hasHero && <HeroOverscroll scrollOffset={scrollPosition.offset} />}
      {isHeaderFixed && header}
      {renderScroller({
        scrollProps: { ...scrollPosition.scrollProps, refreshControl },
        scrollingHeader: !isHeaderFixed && header,
        bottomPadding: SPACING.md + (footer ? 0 : bottomInset),
      })}
      {footer ? (
        <Bar style={[styles.footer, { paddingBottom: Math.max(bottomInset, SPACING.md) }]}>
          {footer}
        </Bar>
      ) : null}
      {hasHero && insets.top > 0 && (
        <ScrollScrim
          position={scrollPosition}
          style={[styles.statusBarScrim, { height: insets.top }]}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    ...COLUMN_STYLE,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  footer: {
    ...COLUMN_STYLE,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  statusBarScrim: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.heroTop },
}));
