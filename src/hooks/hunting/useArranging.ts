/** Changes a search's order or radius, finding the point that distances are measured from. */

import { useMutation } from '@tanstack/react-query';
import type { SearchTerms } from '../../../contract';
import {
  type Arrangement,
  arrangementOf,
  needsOrigin,
  withArrangement,
} from '../../rules/arrangement';
import type { Coordinates } from '../../rules/distance';
import { useRegions } from '../useRegions';
import { useServices } from '../useServices';

interface Arranging {
  arrangement: Arrangement;
  locating: boolean;
  /** Pass `origin: undefined` to measure from where the device is now. */
  change(change: Partial<Arrangement>): void;
}

export const useArranging = (
  terms: SearchTerms,
  onChangeTerms: (terms: SearchTerms) => void,
): Arranging => {
  const { whereabouts } = useServices();
  const region = useRegions().regionOf(terms.regionIds[0] ?? null);
  const findOrigin = async (): Promise<Coordinates | undefined> =>
    (await whereabouts.locate()) ?? region;

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (wanted: Arrangement) =>
      needsOrigin(wanted)
        ? { ...wanted, origin: wanted.origin ?? (await findOrigin()) }
        : wanted,
  });
  const arrangement = isPending ? variables : arrangementOf(terms.filters);

  return {
    arrangement,
    locating: isPending && needsOrigin(arrangement) && !arrangement.origin,
    // Given to `mutate`, the callback runs for the latest change alone.
    change: change =>
      mutate(
        { ...arrangement, ...change },
        {
          onSuccess: settled =>
            onChangeTerms({
              ...terms,
              filters: withArrangement(terms.filters, settled),
            }),
        },
      ),
  };
};
