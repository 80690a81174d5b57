/** Puts the app's current yes-or-no question to the reader. */

import React, { type ReactElement } from 'react';
import { useLastPresent } from '../../hooks/useLastPresent';
import { useOpenPrompt } from '../../hooks/usePrompts';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { Type } from './Type';

export const QuestionSheet = (): ReactElement | null => {
  const open = useOpenPrompt('question');
  const question = useLastPresent(open);
  const decline = (): void => open?.answer(false);
  return (
    question && (
      <Sheet
        visible={open !== null}
        title={question.title}
        onClose={decline}
        footer={
          <ButtonRow>
            <Button
              look="outlined"
              label={question.cancelLabel ?? 'Cancel'}
              onPress={decline}
            />
            <Button
              label={question.confirmLabel}
              destructive={question.destructive}
              onPress={() => open?.answer(true)}
            />
          </ButtonRow>
        }
      >
        <Type>{question.message}</Type>
      </Sheet>
    )
  );
};
