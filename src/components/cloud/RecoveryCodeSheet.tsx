/** Shows a new recovery code, as a coupon to cut out, over whichever screen is open when it arrives. */

import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import React, { type ReactElement } from 'react';
import { faces, space } from '../../config/theme';
import { useRecoveryCode } from '../../hooks/cloud/useRecoveryCode';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { makeStyles } from '../../hooks/useEdition';
import { useLastPresent } from '../../hooks/useLastPresent';
import { Button, ButtonRow, Sheet, Type } from '../common';

export const RecoveryCodeSheet = (): ReactElement => {
  const styles = useStyles();
  const { code, copied, copy, confirmKept, dismiss } = useRecoveryCode();
  const printed = useLastPresent(code);
  useAnnouncement(copied ? 'Copied' : null);

  return (
    <Sheet
      visible={code !== null}
      title="Your recovery code"
      onClose={dismiss}
      footer={
        <ButtonRow>
          <Button
            look="outlined"
            icon={copied ? Check : Copy}
            label={copied ? 'Copied' : 'Copy'}
            onPress={copy}
          />
          <Button label="I have kept it" onPress={confirmKept} />
        </ButtonRow>
      }
    >
      <Type selectable centered testID="recovery-code" style={styles.coupon}>
        {printed}
      </Type>
      <Type>
        Write it down or save it with your passwords. It is shown only this
        once, and it is the only way back in if you forget your password.
      </Type>
    </Sheet>
  );
};

const useStyles = makeStyles(colors => ({
  coupon: {
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.ink,
    backgroundColor: colors.surface,
    fontFamily: faces.bold,
    fontSize: 20,
    lineHeight: 28,
    letterSpacing: 1,
  },
}));
