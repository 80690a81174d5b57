/** A labelled text input. A secret one has a button that reveals it. */

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import React, { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { radius, size, space } from '../../config/theme';
import { makeStyles, useEdition } from '../../hooks/useEdition';
import { IconButton } from './IconButton';
import { Labelled, type LabelledProps } from './Labelled';

export interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'children'>,
    Omit<LabelledProps, 'children'> {
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  error,
  hint,
  style,
  secureTextEntry = false,
  ...input
}: TextFieldProps): ReactElement => {
  const styles = useStyles();
  const { colors } = useEdition();
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.faded}
          {...(secureTextEntry && {
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          // iOS lifts a field above the keyboard only if the field does not scroll itself.
          {...(input.multiline && { scrollEnabled: false })}
          {...input}
          secureTextEntry={secureTextEntry && !revealed}
          style={[
            styles.input,
            input.multiline && styles.tall,
            secureTextEntry && styles.secret,
            Boolean(error) && styles.wrong,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </View>
    </Labelled>
  );
};

const useStyles = makeStyles(colors => ({
  box: { justifyContent: 'center' },
  input: {
    minHeight: size.control,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.ink,
    fontSize: 16,
  },
  tall: { minHeight: 160, paddingTop: 12, textAlignVertical: 'top' },
  secret: { paddingRight: size.control },
  wrong: { borderColor: colors.pencil },
  reveal: { position: 'absolute', right: space.xs },
}));
