/** Links that open the device's own mail and maps apps. */

import type { OtherApps } from '../handoff';

type Letter = Parameters<OtherApps['mail']>[0];
type Place = Parameters<OtherApps['directions']>[0];

/** Half an emoji makes encodeURIComponent throw, and a bracket would end a geo: label. */
const encode = (text: string): string =>
  encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, ''))
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');

export const mailtoLink = ({ to, subject, body }: Letter): string => {
  const recipient = encode(to ?? '').replace('%40', '@');
  const lines = body.replace(/\r?\n/g, '\r\n');
  return `mailto:${recipient}?subject=${encode(subject)}&body=${encode(lines)}`;
};

export const directionsLink = (
  os: string,
  { lat, lon, label }: Place,
): string => {
  const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return os === 'ios'
    ? `maps://?daddr=${point}`
    : `geo:${point}?q=${point}(${encode(label)})`;
};

/** Links come from the site, which must not be able to drive the reader's other apps. */
export const isSafeToOpen = (url: string): boolean =>
  /^(https?:\/\/|mailto:|tel:)/i.test(url);
