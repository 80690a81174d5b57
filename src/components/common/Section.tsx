/** A run of rows under a section head. */

import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHead } from './SectionHead';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export const Section = ({ title, children }: SectionProps): ReactElement => (
  <View>
    <SectionHead title={title} />
    {children}
  </View>
);
