/** example.com is reserved for examples, so a sample never links to a real notice. */
export const SAMPLE_URL = 'https://example.com/?sample=munpae';

function replaceLinks(value) {
  for (const [name, member] of Object.entries(value ?? {})) {
    if (typeof member === 'object') replaceLinks(member);
    else if (/url$/i.test(name) && !member.startsWith(SAMPLE_URL)) value[name] = SAMPLE_URL;
  }
}

/** An axios response interceptor. Adapters compose the links that a source does not send, on the agency's real site. */
export function replaceAgencyLinks(response) {
  for (const notice of response.data?.notices ?? [response.data]) {
    if (notice?.originalUrl) replaceLinks(notice);
  }
  return response;
}
