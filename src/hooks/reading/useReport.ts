/** Reports an ad to the site. */

import { useMutation } from '@tanstack/react-query';
import type { ReportReason } from '../../../contract/site';
import { describeFailure } from '../../services/http';
import { useServices } from '../useServices';

interface Report {
  send(reason: ReportReason): void;
  sending: boolean;
  failure: string | null;
}

export const useReport = (listingId: string, onSent: () => void): Report => {
  const { site, prompts } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (reason: ReportReason) => site.report(listingId, reason),
    onSuccess: () => {
      prompts.toast({
        message: 'Reported to the site. Thank you.',
        tone: 'success',
      });
      onSent();
    },
  });
  return {
    send: mutate,
    sending: isPending,
    failure: error && describeFailure(error),
  };
};
