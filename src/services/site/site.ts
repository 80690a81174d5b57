/** All that the app asks of the classifieds site. Every method rejects with a RequestFailure. */

import type { Category, Listing, Region } from '../../../contract';
import type {
  ListingPage,
  PageRequest,
  PosterContact,
  Posting,
  PostRequest,
  Receipt,
  RelayRequest,
  ReportReason,
  SiteAd,
  SiteLogin,
  SiteSession,
  WholeAd,
} from '../../../contract/site';

export interface Site {
  regions(signal?: AbortSignal): Promise<Region[]>;
  categories(regionId: string, signal?: AbortSignal): Promise<Category[]>;
  search(
    regionId: string,
    request: PageRequest,
    signal?: AbortSignal,
  ): Promise<ListingPage>;
  listing(id: string, signal?: AbortSignal): Promise<Listing>;
  contact(id: string, signal?: AbortSignal): Promise<PosterContact>;
  relay(id: string, reply: RelayRequest): Promise<void>;
  report(id: string, reason: ReportReason): Promise<void>;

  logIn(login: SiteLogin): Promise<SiteSession>;
  logOut(session: string): Promise<void>;
  myAds(session: string, signal?: AbortSignal): Promise<SiteAd[]>;
  wholeAd(session: string, id: string): Promise<WholeAd>;
  post(session: string, request: PostRequest): Promise<Receipt>;
  edit(session: string, id: string, posting: Posting): Promise<Receipt>;
  renew(session: string, id: string): Promise<Receipt>;
  remove(session: string, id: string): Promise<Receipt>;
}
