/** example.com is reserved for examples, so a sample never links to a real notice. */
export const SAMPLE_URL = 'https://example.com/?sample=munpae';

/** An axios response interceptor. GH and HUG send no link, so their adapters compose one on the agency's real site. */
export function replaceAgencyLinks(response) {
  for (const notice of response.data?.notices ?? [response.data]) {
    if (notice?.originalUrl) notice.originalUrl = SAMPLE_URL;
  }
  return response;
}
