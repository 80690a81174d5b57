/** Asks what to call a search. */

import { zodResolver } from '@hookform/resolvers/zod';
import React, { type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { searchNameFormSchema } from '../../rules/alerts/searchWords';
import { Button, FormTextField, Sheet, type SheetProps } from '../common';

interface NameSheetProps
  extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  name: string;
  onSave(name: string): void;
  children?: ReactNode;
}

export const NameSheet = ({
  name,
  onSave,
  children,
  ...sheet
}: NameSheetProps): ReactElement => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(searchNameFormSchema),
    values: { name },
    resetOptions: { keepDirtyValues: true },
  });
  const submit = handleSubmit(typed => {
    // The button can still be tapped while the sheet slides away.
    if (sheet.visible) {
      sheet.onClose();
      onSave(typed.name);
    }
  });

  return (
    <Sheet {...sheet} footer={<Button label="Save" onPress={submit} />}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {children}
    </Sheet>
  );
};
