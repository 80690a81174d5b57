/** The editor's steps as circles on a line, ticked when passed. Each leads to its step. */

import Check from 'lucide-react-native/icons/check';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { useWindowShape } from '../../hooks/useWindowShape';
import { EDITOR_STEPS, type EditorStep } from '../../rules/posting/steps';
import { Glyph, Touchable, Type } from '../common';

/** In points at the reader's text size. Any narrower and the steps' names would break. */
const LABELLED_WIDTH = 260;

interface StepTrailProps {
  current: EditorStep;
  /** Absent while the steps cannot be left. */
  onStep?(step: EditorStep): void;
}

export const StepTrail = ({
  current,
  onStep,
}: StepTrailProps): ReactElement => {
  const styles = useStyles();
  const { width, textScale } = useWindowShape();
  const reached = EDITOR_STEPS.indexOf(current);

  /** The stretch of line that leads into a step. */
  const lineInto = (place: number): ReactElement => (
    <View
      style={[
        styles.line,
        place > 0 &&
          place < EDITOR_STEPS.length &&
          (place <= reached ? styles.inked : styles.faint),
      ]}
    />
  );

  return (
    <View style={styles.trail}>
      {EDITOR_STEPS.map((step, place) => (
        <Touchable
          key={step}
          aria-label={`${step}, step ${place + 1} of ${EDITOR_STEPS.length}${
            step === current ? ', current' : ''
          }`}
          disabled={!onStep && step !== current}
          onPress={() => onStep?.(step)}
          style={styles.step}
        >
          <View style={styles.track}>
            {lineInto(place)}
            <View
              style={[
                styles.circle,
                place < reached && styles.inked,
                place === reached && styles.current,
              ]}
            >
              {place < reached && (
                <Glyph
                  icon={Check}
                  tone="onPrimary"
                  size={12}
                  strokeWidth={3.5}
                />
              )}
              {place === reached && <View style={[styles.dot, styles.inked]} />}
            </View>
            {lineInto(place + 1)}
          </View>
          {width / textScale >= LABELLED_WIDTH && (
            <Type
              as="caption"
              tone={place === reached ? 'primary' : 'faded'}
              centered
            >
              {step}
            </Type>
          )}
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  trail: { flexDirection: 'row', paddingBottom: space.sm },
  step: { flex: 1, gap: 2, minHeight: size.target, justifyContent: 'center' },
  track: { flexDirection: 'row', alignItems: 'center', height: 28 },
  line: { flex: 1, height: 2 },
  circle: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.outline,
  },
  current: { width: 28, height: 28, borderColor: colors.primary },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  faint: { backgroundColor: colors.hairline },
  inked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
