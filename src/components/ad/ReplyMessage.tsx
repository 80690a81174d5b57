/** The message of a reply, with the reader's usual wording a tap away. */

import React, { type ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useUsualReply } from '../../hooks/reading/useUsualReply';
import type { Letter } from '../../services/replies';
import { Button, FormTextField } from '../common';

export const ReplyMessage = ({
  form: { control, setValue },
}: {
  form: UseFormReturn<Letter>;
}): ReactElement => {
  const [usual, keepAsUsual] = useUsualReply();
  const message = useWatch({ control, name: 'message' }).trim();
  const isUsual = message !== '' && message === usual;

  return (
    <View>
      <FormTextField
        control={control}
        name="message"
        label="Message"
        multiline
      />
      <View style={styles.shortcuts}>
        {!message.includes(usual) && (
          <Button
            look="plain"
            label="Insert usual reply"
            onPress={() =>
              setValue('message', `${message}\n\n${usual}`.trim(), {
                shouldValidate: true,
              })
            }
          />
        )}
        <Button
          look="plain"
          label={isUsual ? 'Kept as your usual reply' : 'Keep as usual reply'}
          disabled={message === '' || isUsual}
          onPress={() => keepAsUsual(message)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
