/** A ReverseGeocoder that answers with the ad's own neighborhood. */

import type { ReverseGeocoder } from '../../src/platform';

export const localGeocoder: ReverseGeocoder = {
  addressOf: async listing => listing.neighborhood,
};
