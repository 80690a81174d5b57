/** The letter form for one ad. Every keystroke is kept until the letter has gone. */

import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Listing } from '../../../contract';
import type { PosterContact } from '../../../contract/site';
import { describeFailure } from '../../services/http';
import { type Letter, letterSchema } from '../../services/replies';
import { useSiteAccounts } from '../selling/useSiteAccounts';
import { useServices } from '../useServices';

export interface ReplyForm {
  form: UseFormReturn<Letter>;
  /** Undefined until the site has said how this poster is reached. */
  contact: PosterContact | undefined;
  sending: boolean;
  failure: string | null;
  send(): void;
}

export const useReplyForm = (
  listing: Listing,
  open: boolean,
  onSent: () => void,
): ReplyForm => {
  const { replies, site, prompts, queries } = useServices();
  const [account] = useSiteAccounts();
  const { fromName, fromEmail } = account
    ? { fromName: account.displayName, fromEmail: account.email }
    : replies.habits.get();
  const form = useForm<Letter>({
    resolver: zodResolver(letterSchema),
    defaultValues: replies.unsent(listing.id) ?? {
      fromName,
      fromEmail,
      message: '',
    },
  });
  useEffect(
    () =>
      form.watch(() => replies.keepUnsent(listing.id, form.getValues()))
        .unsubscribe,
    [form, listing.id, replies],
  );

  const contactQuery = {
    queryKey: ['contact', listing.id],
    queryFn: () => site.contact(listing.id),
  };
  const { data: contact } = useQuery({ ...contactQuery, enabled: open });

  const relaying = useMutation({
    mutationFn: async (letter: Letter) => {
      // With no relay, the reader must first see that mail shows their own address.
      if ((await queries.ensureQueryData(contactQuery)).relay) {
        await replies.relay(listing.id, letter);
        form.reset({ ...letter, message: '' });
        prompts.toast({ message: 'Reply sent', tone: 'success' });
        onSent();
      }
    },
  });
  const mailing = useMutation({
    mutationFn: (to: string | null) =>
      replies.mail(listing, to, form.getValues('message')),
    onSuccess: result => result === 'handed-over' && onSent(),
  });

  return contact?.relay === false
    ? {
        form,
        contact,
        sending: mailing.isPending,
        failure: mailing.error && 'No mail app could be opened.',
        send: () => mailing.mutate(contact.email),
      }
    : {
        form,
        contact,
        sending: relaying.isPending,
        failure: relaying.error && describeFailure(relaying.error),
        send: form.handleSubmit(letter => relaying.mutate(letter)),
      };
};
