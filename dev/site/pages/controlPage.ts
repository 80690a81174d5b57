/** The page at the site's root, for trying the app by hand. */

import type { Listing } from '../../../contract';
import { myAdSchema } from '../../../contract/site';
import { siteLogins } from '../../testLogins';
import { categories } from '../categories';
import type { SiteControls } from '../controls';
import { regions, type SiteRegion } from '../regions';
import type { SellerAd } from '../selling/ledger';
import { MAX_DELAY_MS, type Action, type Outcome } from './actions';
import { html, page, type Html } from './html';

interface View extends Outcome {
  region: SiteRegion;
  query: string;
  ads: Listing[];
  delayMs: number;
  downRegionIds: string[];
}

const form = (...parts: Html[]): Html =>
  html`<form method="post">${parts}</form>`;

const button = (action: Action, label: string): Html =>
  html`<button name="action" value="${action}">${label}</button>`;

const hidden = (name: string, value: string): Html =>
  html`<input type="hidden" name="${name}" value="${value}" />`;

const labelled = (label: string, control: Html): Html =>
  html`<label>${label}${control}</label>`;

const select = (
  name: string,
  chosen: string,
  options: [value: string, label: string][],
): Html =>
  html`<select name="${name}">
    ${options.map(
      ([value, label]) =>
        html`<option value="${value}" ${value === chosen ? 'selected' : ''}>
          ${label}
        </option>`,
    )}
  </select>`;

const titleAndPrice = (ad?: Listing): Html[] => [
  labelled(
    'Title',
    html`<input
      name="title"
      value="${ad?.title ?? ''}"
      ${ad ? 'required' : ''}
    />`,
  ),
  labelled(
    'Price',
    html`<input
      name="price"
      type="number"
      min="0"
      step="any"
      value="${ad?.price ?? ''}"
    />`,
  ),
];

const finder = ({ region, query }: View): Html =>
  html`<form>
    ${labelled(
      'Region',
      select(
        'regionId',
        region.id,
        regions.map(({ id, name, area }) => [id, `${name}, ${area}`]),
      ),
    )}
    ${labelled('Words', html`<input name="query" value="${query}" />`)}
    <button>Show ads</button>
  </form>`;

const troubleForms = ({ region, delayMs, downRegionIds }: View): Html[] => {
  const isDown = downRegionIds.includes(region.id);
  return [
    form(
      html`<span>${region.name} is ${isDown ? 'down' : 'up'}.</span>`,
      isDown ? button('up', 'Bring it back') : button('down', 'Take it down'),
    ),
    form(
      html`<span>Slow every answer, in all regions.</span>`,
      labelled(
        'Delay (ms)',
        html`<input
          name="ms"
          type="number"
          min="0"
          max="${MAX_DELAY_MS}"
          value="${delayMs}"
        />`,
      ),
      button('delay', 'Set delay'),
    ),
  ];
};

const newAdForm = form(
  ...titleAndPrice(),
  labelled(
    'Category',
    select(
      'categoryCode',
      'motorcycles',
      categories.map(({ code, name }) => [code, name]),
    ),
  ),
  button('add', 'Add'),
);

const adForm = (ad: Listing): Html =>
  form(
    hidden('id', ad.id),
    ...titleAndPrice(ad),
    button('change', 'Save'),
    button('renew', 'Renew'),
    button('remove', 'Remove'),
  );

const sellerAdForm = ({ id, url, title, state }: SellerAd): Html =>
  form(
    hidden('id', id),
    html`<span><a href="${url}">${title}</a></span>`,
    ...(state === 'pending'
      ? [hidden('state', 'active'), button('state', 'Approve')]
      : [
          labelled(
            'State',
            select(
              'state',
              state,
              myAdSchema.shape.state.options.map(each => [each, each]),
            ),
          ),
          button('state', 'Set'),
        ]),
  );

const accounts = (controls: SiteControls): Html[] =>
  Object.values(siteLogins).flatMap(({ displayName, email, password }) => [
    html`<h3>${displayName}</h3>`,
    form(
      hidden('email', email),
      html`<span><code>${email}</code> / <code>${password}</code></span>`,
      button('expire', 'Expire sessions'),
    ),
    ...controls.myAds(email).map(sellerAdForm),
  ]);

const mail = ({ replies, reports }: SiteControls): Html[] => {
  const lines = [
    ...replies.map(
      reply => `${reply.fromEmail} to ${reply.listingId}: ${reply.message}`,
    ),
    ...reports.map(
      report => `${report.listingId} reported as ${report.reason}`,
    ),
  ];
  return (lines.length > 0 ? lines : ['None yet.']).map(
    line => html`<p>${line}</p>`,
  );
};

export const controlPage = (controls: SiteControls, view: View): string =>
  page(
    'Stand-in site',
    html`<p role="status">${view.done}</p>
      ${view.removedId
        ? form(hidden('id', view.removedId), button('restore', 'Restore it'))
        : ''}
      ${finder(view)}
      <h2>Trouble</h2>
      ${troubleForms(view)}
      <h2>Add an ad</h2>
      <p>Leave the title blank to have a whole ad written for you.</p>
      ${newAdForm}
      <h2>Newest ads</h2>
      ${view.ads.length > 0 ? view.ads.map(adForm) : html`<p>None match.</p>`}
      <h2>Test logins</h2>
      ${accounts(controls)}
      <h2>Replies and reports</h2>
      ${mail(controls)}`,
  );
