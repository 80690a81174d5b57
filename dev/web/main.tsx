/** The browser entry: hands browser equivalents and local stand-ins to the same App that phones run. */

import React from 'react';
import { App } from '../../App';
import { mount } from './mount';
import { browserViews } from './views';

const DEFAULT_FONT_SIZE = 16;

// The browser's font size setting plays the part of the phone's text size.
const typeScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_FONT_SIZE;

mount(services => (
  <App services={services} views={browserViews} typeScale={typeScale} />
));
