/** The form that answers a request for a site login. */

import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { type SiteLogin, siteLoginSchema } from '../../../contract/site';
import { describeFailure } from '../../services/http';
import { myAdsKey } from '../../services/posting/myAds';
import type { LoginPrompt } from '../../stores/selling/loginPrompts';
import { useServices } from '../useServices';

interface SiteLoginForm {
  /** Null unless this screen is the one in front. */
  prompt: LoginPrompt | null;
  control: Control<SiteLogin>;
  busy: boolean;
  failure: string | undefined;
  submit(): void;
}

export const useSiteLogin = (): SiteLoginForm => {
  const { selling, queries } = useServices();
  const inFront = useIsFocused();
  const prompt = useStore(
    selling.logins.store,
    ({ waiting }) => (inFront && waiting[0]) || null,
  );
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(siteLoginSchema),
  });
  useEffect(
    () => reset({ email: prompt?.account?.email ?? '', password: '' }),
    [prompt, reset],
  );

  const signIn = async (login: SiteLogin): Promise<void> => {
    try {
      const account = await selling.accounts.signIn(login);
      queries.invalidateQueries({ queryKey: myAdsKey(account.id) });
      prompt?.answer(account);
    } catch (error) {
      setError('root', { message: describeFailure(error) });
    }
  };

  return {
    prompt,
    control,
    busy: formState.isSubmitting,
    failure: formState.errors.root?.message,
    submit: () => handleSubmit(signIn)(),
  };
};
