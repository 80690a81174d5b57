/** Views whose drawing or touch handling belongs to the platform. */

import type { ComponentType, ReactElement, Ref } from 'react';
import type {
  ScrollView,
  ScrollViewProps,
  StyleProp,
  ViewStyle,
} from 'react-native';
import type { RawPhoto } from './photos';

export interface WebPageHandle {
  /** Arrives in the page as a `message` event on its window. */
  postMessage(message: string): void;
}

/** A self-contained page that may not navigate. It answers through `window.ReactNativeWebView.postMessage`. */
export interface WebPageProps {
  ref?: Ref<WebPageHandle>;
  html: string;
  label: string;
  onMessage(message: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface ViewfinderHandle {
  capture(): Promise<RawPhoto>;
}

export type ViewfinderStatus = 'starting' | 'ready' | 'denied' | 'unavailable';

/** The live camera picture alone. It asks for permission when it mounts. */
export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  facing: 'back' | 'front';
  onStatus(status: ViewfinderStatus): void;
  style?: StyleProp<ViewStyle>;
}

/** Shimmering bars, one under another, that stand for lines of type. */
export interface SkeletonProps {
  bars: { width: `${number}%`; height: number; marginTop: number }[];
  color: string;
  highlight: string;
  animated: boolean;
}

/** A finger's position from the scroll view's top left corner, with its time in milliseconds. */
export interface TouchSample {
  x: number;
  y: number;
  time: number;
}

export interface StrokeListener {
  begin(sample: TouchSample): void;
  move(sample: TouchSample): void;
  end(): void;
  /** A second finger or the system took the stroke. */
  cancel(): void;
}

/** A ScrollView that also reports one-finger strokes, even while they scroll it. */
export interface StrokeScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  strokes: StrokeListener;
}

export interface PlatformViews {
  WebPage: ComponentType<WebPageProps>;
  Viewfinder: ComponentType<ViewfinderProps>;
  Skeleton: ComponentType<SkeletonProps>;
  StrokeScrollView: (props: StrokeScrollViewProps) => ReactElement;
}
