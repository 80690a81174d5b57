/** The result of "Renew all due", ad by ad. */

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RenewalRun } from '../../hooks/selling/useRenewAll';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button, Glyph, Sheet, Type } from '../common';

const WAITING = {
  icon: CircleDashed,
  tone: 'faded',
  label: 'Waiting…',
} as const;
const RENEWED = {
  icon: CircleCheck,
  tone: 'success',
  label: 'Renewed.',
} as const;
const REFUSED = {
  icon: CircleX,
  tone: 'pencil',
  label: 'Not renewed.',
} as const;

export const RenewalSheet = ({
  run: { lines, running, shown, hide },
}: {
  run: RenewalRun;
}): ReactElement => {
  const renewed = lines.filter(({ result }) => result?.renewed).length;
  const title = running ? 'Renewing…' : `Renewed ${renewed} of ${lines.length}`;
  useAnnouncement(shown ? title : null);
  return (
    <Sheet
      visible={shown}
      title={title}
      onClose={hide}
      footer={<Button label="Done" busy={running} onPress={hide} />}
    >
      {lines.map(({ ad, result }) => {
        const outcome = result?.renewed ? RENEWED : REFUSED;
        const { icon, tone, label } = result ? outcome : WAITING;
        return (
          <View key={ad.id} accessible style={styles.line}>
            <Glyph icon={icon} tone={tone} />
            <View style={styles.words}>
              <Type as="adTitle">{ad.title}</Type>
              <Type as="aside" tone={tone}>
                {label} {result?.message}
              </Type>
            </View>
          </View>
        );
      })}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, paddingTop: 3 },
});
