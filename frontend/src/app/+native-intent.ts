/** Google's reply is for the sign-in in progress, and is not a screen. */
export const redirectSystemPath = ({ path }: { path: string }): string | null =>
  path.includes('oauthredirect') ? null : path;
