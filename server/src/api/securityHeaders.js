import helmet from 'helmet';

// The web export's API and tile addresses are build settings, which the server does not know.
const REMOTE_SOURCES = ["'self'", 'https:', 'http://localhost:*', 'http://127.0.0.1:*'];

// The operator's other subdomains are not this server's to decide.
const strictTransportSecurity = { includeSubDomains: false };

/** Middleware for the web app's pages and files. */
export const setWebHeaders = helmet({
  strictTransportSecurity,
  contentSecurityPolicy: {
    directives: {
      connectSrc: REMOTE_SOURCES,
      imgSrc: [...REMOTE_SOURCES, 'data:', 'blob:'],
      fontSrc: ["'self'", 'data:'],
      // react-native-web and Leaflet write inline styles.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // It would send the subresources of a plain-http deployment to a closed https port.
      upgradeInsecureRequests: null,
    },
  },
  // Tile providers identify a site by its Referer.
  referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
});

/** Middleware for JSON responses. It omits the headers that only govern documents, which outweigh a no-change sync. */
export const setJsonHeaders = helmet({
  strictTransportSecurity,
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xPoweredBy: false,
  xXssProtection: false,
});
