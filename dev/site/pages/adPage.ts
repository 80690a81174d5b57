/** The plain page at an ad's own address. */

import { compact } from 'es-toolkit';
import type { Listing } from '../../../contract';
import { formatPrice } from '../../../src/rules/money';
import { html, page } from './html';

export const adPage = (ad: Listing): string => {
  const facts = compact([
    ad.price !== null && formatPrice(ad.price, ad.currency),
    ad.neighborhood,
    `posted ${new Date(ad.postedAt).toUTCString()}`,
  ]);
  return page(
    ad.title,
    html`<p>${facts.join(' · ')}</p>
      ${ad.imageUrls.map(
        (url, index) => html`<img src="${url}" alt="Picture ${index + 1}" />`,
      )}
      <pre>${ad.body}</pre>
      <ul>
        ${ad.attributes.map(
          ({ label, value }) => html`<li>${label}: ${value}</li>`,
        )}
      </ul>`,
  );
};

export const missingAdPage = page(
  'No such posting',
  html`<p>It has been removed, has expired or is still being reviewed.</p>`,
);
