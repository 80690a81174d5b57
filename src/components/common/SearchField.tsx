/** The rounded search box. */

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import React, { type ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../../contract';
import { radius, size, space } from '../../config/theme';
import { makeStyles, useEdition } from '../../hooks/useEdition';
import { useWindowShape } from '../../hooks/useWindowShape';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onClear?(): void;
}

export const SearchField = ({
  label,
  onClear,
  ...input
}: SearchFieldProps): ReactElement => {
  const styles = useStyles();
  const clear = (): void => {
    input.onChangeText('');
    onClear?.();
  };
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={useWindowShape().cramped ? 'Search' : label}
        placeholderTextColor={useEdition().colors.faded}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        {...input}
        style={styles.input}
      />
      <View style={styles.lens}>
        <Glyph icon={Search} tone="faded" size={size.smallIcon} />
      </View>
      {input.value !== '' && (
        <IconButton
          icon={X}
          label="Clear"
          tone="faded"
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  box: { justifyContent: 'center' },
  input: {
    minHeight: 52,
    paddingHorizontal: size.target,
    borderWidth: 1,
    borderRadius: radius.xl,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    color: colors.ink,
    fontSize: 16,
  },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
}));
