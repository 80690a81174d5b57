/** A rubber stamp that states a condition. */

import React, { type ReactElement } from 'react';
import { faces, type Tone } from '../../config/theme';
import { makeStyles, useEdition } from '../../hooks/useEdition';
import { Type } from './Type';

interface StampProps {
  label: string;
  tone?: Tone;
}

export const Stamp = ({ label, tone = 'pencil' }: StampProps): ReactElement => (
  <Type
    as="dateline"
    tone={tone}
    style={[useStyles().stamp, { borderColor: useEdition().colors[tone] }]}
  >
    {label}
  </Type>
);

const useStyles = makeStyles(colors => ({
  stamp: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1.5,
    backgroundColor: colors.paper,
    fontFamily: faces.bold,
    letterSpacing: 1,
    transform: [{ rotate: '-1.5deg' }],
  },
}));
