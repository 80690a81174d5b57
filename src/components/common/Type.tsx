/** Text in one of the paper's type styles and tones. */

import { mapValues } from 'es-toolkit';
import React, { type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type Tone, type TypeStyle, typeStyles } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';

interface TypeProps extends TextProps {
  as?: TypeStyle;
  tone?: Tone;
  centered?: boolean;
}

export const Type = ({
  as = 'text',
  tone = 'ink',
  centered = false,
  style,
  ...text
}: TypeProps): ReactElement => {
  const styles = useStyles();
  return (
    <Text
      {...text}
      style={[styles[as], useTones()[tone], centered && styles.centered, style]}
    />
  );
};

const useTones = makeStyles(colors => mapValues(colors, color => ({ color })));

const useStyles = makeStyles(() => ({
  ...typeStyles,
  centered: { textAlign: 'center' },
}));
