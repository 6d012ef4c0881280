import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { PARALLAX_RATIO } from './animation';

/** Points. */
const FADE_DISTANCE = 16;

export interface ScrollPosition {
  offset: Animated.Value;
  /** For the `TrackedScrollView` that drives `offset`. */
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
}

export interface ScrollEffectProps {
  position: ScrollPosition;
  style: ViewProps['style'];
  children?: ReactNode;
}

export const TrackedScrollView = Animated.ScrollView;

function createScrollPosition(): ScrollPosition {
  const offset = new Animated.Value(0);
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { y: offset } } }], {
    useNativeDriver: true,
  });
  return { offset, scrollProps: { onScroll, scrollEventThrottle: 16 } };
}

export function useScrollPosition(): ScrollPosition {
  const [position] = useState(createScrollPosition);
  return position;
}

/** Clips `children`, which scroll more slowly than the page unless motion is reduced. */
export function Parallax({ position, style, children }: ScrollEffectProps): ReactElement {
  const translateY = position.offset.interpolate({
    inputRange: [0, 1],
    outputRange: [0, useReducedMotion() ? 0 : PARALLAX_RATIO],
    extrapolateLeft: 'clamp',
  });
  return (
    <View style={[styles.clip, style]}>
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateY }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

/** A view that is transparent until the page scrolls. */
export function ScrollScrim({ position, style }: ScrollEffectProps): ReactElement {
  const opacity = position.offset.interpolate({
    inputRange: [0, FADE_DISTANCE],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return <Animated.View style={[style, { opacity }]} />;
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
