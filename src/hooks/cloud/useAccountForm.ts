/** A form sent to the cloud. A refusal is shown beside the field that it names. */

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { cloudRefusalOf } from '../../services/cloud';
import { describeFailure } from '../../services/http';
import { useCloudIdentity } from './useCloud';

type Typed = Record<string, string>;

export interface AccountRequest<T> {
  schema: z.ZodType<T, Typed>;
  send(values: T): Promise<void>;
}

interface AccountFormState<T> {
  control: Control<Typed, unknown, T>;
  busy: boolean;
  /** What went wrong, where no one field is to blame. */
  failure: string | undefined;
  focus(name: string): void;
  submit(): void;
}

export const useAccountForm = <T extends Typed>({
  schema,
  send,
}: AccountRequest<T>): AccountFormState<T> => {
  const { control, formState, handleSubmit, setError, setFocus, clearErrors } =
    useForm<Typed, unknown, T>({
      resolver: zodResolver(schema),
      defaultValues: { email: useCloudIdentity().email ?? '' },
    });
  const busy = formState.isSubmitting;
  useEffect(() => clearErrors(), [clearErrors, schema]);

  const submit = handleSubmit(values =>
    send(values).catch(error => {
      const field = cloudRefusalOf(error)?.field;
      setError(
        field && field in values ? field : 'root',
        { message: describeFailure(error) },
        { shouldFocus: true },
      );
    }),
  );

  return {
    control,
    busy,
    failure: formState.errors.root?.message,
    focus: setFocus,
    submit: () => busy || submit(),
  };
};
