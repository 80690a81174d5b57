import {
  type AccountRoll,
  createAccountRoll,
} from '../../stores/selling/accounts';
import type { Core, Feature } from '../core';

export interface Selling extends Feature {
  accounts: Pick<AccountRoll, 'store'>;
}

export const createSelling = ({ disk }: Core): Selling => {
  const accounts = createAccountRoll(disk);
  return { accounts, load: accounts.load };
};
