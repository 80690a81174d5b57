/** The settings that an entry point hands in. */

export interface Environment {
  siteUrl: string;
  cloudUrl: string;
  appVersion: string;
  publisher: {
    name?: string;
    contactEmail?: string;
    termsUrl?: string;
    privacyUrl?: string;
  };
}
