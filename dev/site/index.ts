/** A stand-in for the classifieds site: the whole contract, in memory, on loopback. */

import cors from 'cors';
import express from 'express';
import { listen, type Listening } from '../listen';
import { createBoard } from './board';
import { createControls, type SiteControls } from './controls';
import { createFaults } from './faults';
import { Refusal, sendRefusal } from './refusal';
import { HOME_REGION_ID } from './regions';
import { contactRoutes, type Mailbag } from './routes/contact';
import { pageRoutes } from './routes/pages';
import { pictureRoutes } from './routes/pictures';
import { readingRoutes } from './routes/reading';
import { sellingRoutes } from './routes/selling';
import { createDesk } from './selling/desk';
import { createLedger } from './selling/ledger';
import { createSessions } from './selling/sessions';
import { addStartingAds } from './selling/startingAds';
import { readAdsFile } from './stock/adsFile';
import { fileStock } from './stock/fileStock';
import { generatedStock } from './stock/generatedStock';

export type { SiteControls } from './controls';
export type { SellerAd } from './selling/ledger';

export interface SiteOptions {
  port?: number;
  /** A JSON-lines file whose ads replace the generated ones in sfbay. */
  adsFile?: string;
  /** Absent, a new ad stays pending until a control approves it. */
  approveAfterMs?: number;
}

export interface StandInSite extends Listening {
  controls: SiteControls;
}

export const startSite = async ({
  port,
  adsFile,
  approveAfterMs,
}: SiteOptions = {}): Promise<StandInSite> => {
  const fileAds = adsFile ? await readAdsFile(adsFile) : null;
  const app = express();
  const server = await listen(app, port);
  const siteUrl = server.url;

  const board = createBoard(siteUrl, region =>
    fileAds && region.id === HOME_REGION_ID
      ? fileStock(region, fileAds)
      : generatedStock(region),
  );
  const faults = createFaults(board);
  const mailbag: Mailbag = { replies: [], reports: [] };
  const sessions = createSessions();
  const ledger = createLedger(board);
  const desk = createDesk(ledger, approveAfterMs);
  const controls = createControls({
    siteUrl,
    board,
    faults: faults.controls,
    mailbag,
    sessions,
    ledger,
    desk,
  });
  // A file's ads have their region to themselves.
  addStartingAds(controls, fileAds ? 'sacramento' : HOME_REGION_ID);

  app.use(
    cors({ exposedHeaders: ['Retry-After'], maxAge: 7200 }),
    pictureRoutes(),
    pageRoutes(board, controls, faults),
    express.json({ limit: '1mb' }),
    faults.inject,
    readingRoutes(board),
    contactRoutes(board, mailbag),
    sellingRoutes(sessions, ledger, desk),
    () => {
      throw new Refusal('not_found', 'There is nothing at this address.');
    },
  );
  app.use(sendRefusal);

  return { ...server, controls };
};
