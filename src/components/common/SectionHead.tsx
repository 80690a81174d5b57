/** A section's name, reversed out of a bar of ink. */

import React, { type ReactElement } from 'react';
import { space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { Type } from './Type';

export const SectionHead = ({ title }: { title: string }): ReactElement => (
  <Type
    as="sectionHead"
    tone="onReversed"
    role="heading"
    centered
    style={useStyles().bar}
  >
    {title}
  </Type>
);

const useStyles = makeStyles(colors => ({
  bar: {
    paddingVertical: 5,
    paddingHorizontal: space.sm,
    backgroundColor: colors.reversed,
  },
}));
