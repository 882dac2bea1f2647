export interface AuthBrowser {
  /** The deep link to which the server redirects after single sign-on. */
  redirectUrl: string;
  /** Opens `url` and resolves with the complete redirect URL, or null when the user cancels. */
  openAuthSession: (url: string) => Promise<string | null>;
}
