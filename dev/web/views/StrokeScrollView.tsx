import React, { type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { StrokeScrollViewProps } from '../../../src/platform';

export const StrokeScrollView = (
  props: StrokeScrollViewProps,
): ReactElement => <ScrollView {...props} />;
