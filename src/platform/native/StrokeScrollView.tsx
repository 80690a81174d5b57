import React, { type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { StrokeScrollViewProps } from '../views';

export const StrokeScrollView = (
  props: StrokeScrollViewProps,
): ReactElement => <ScrollView {...props} />;
