/** Settings for alerts: what stands in their way, how often they are checked, and quiet hours. */

import BellOff from 'lucide-react-native/icons/bell-off';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import {
  useAlertInterval,
  useAlertObstacle,
  useQuietHours,
} from '../../hooks/searches/useAlertSettings';
import { useUnlocked } from '../../hooks/useUnlock';
import { INTERVAL_CHOICES, stepQuietHours } from '../../rules/alerts/timing';
import { FREE_TIER } from '../../rules/limits';
import { ChoiceChips, MenuRow, Rule, Section, SwitchRow } from '../common';
import { TimeStepper } from './TimeStepper';

const INTERVALS = INTERVAL_CHOICES.map(hours => ({
  value: hours,
  label: `${hours} hr`,
}));

const QUIET_ENDS = [
  ['from', 'From'],
  ['until', 'Until'],
] as const;

export const AlertsSection = (): ReactElement => {
  const obstacle = useAlertObstacle();
  const interval = useAlertInterval();
  const [quiet, changeQuiet] = useQuietHours();

  return (
    <Section title="Alerts">
      {obstacle && (
        <MenuRow
          icon={BellOff}
          label={obstacle.title}
          detail={obstacle.advice}
          onward
          onPress={obstacle.lift}
        />
      )}
      <ChoiceChips
        label="Check for new ads every"
        choices={INTERVALS}
        value={interval.hours}
        onChange={interval.choose}
        hint={
          useUnlocked()
            ? 'The device may wait longer to save its battery.'
            : `Less than ${FREE_TIER.alertIntervalHours} hours needs the unlock.`
        }
        style={styles.interval}
      />
      <Rule />
      <SwitchRow
        label="Quiet hours"
        detail="Notifications wait until they are over."
        value={quiet.on}
        onChange={on => changeQuiet({ on })}
      />
      {quiet.on && (
        <View style={styles.ends}>
          {QUIET_ENDS.map(([end, label]) => (
            <TimeStepper
              key={end}
              label={label}
              minutes={quiet[end]}
              onStep={way => changeQuiet(stepQuietHours(quiet, end, way))}
            />
          ))}
        </View>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  interval: { marginVertical: 12 },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: 12,
  },
});
