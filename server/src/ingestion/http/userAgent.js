/** Identifies every request to a provider. Its first word is the name that robots.txt can address. */
export const USER_AGENT = 'Munpae/1.0 (public housing notice calendar)';
