/** Whether `value` is an http or https address, the only kinds that are published or opened. */
export const isWebUrl = (value) => typeof value === 'string' && /^https?:\/\/[^\s/]\S*$/i.test(value);

/** Returns the host of an http or https address without a leading `www.`, or undefined. */
export const getUrlHost = (url) => /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i.exec(url)?.[1];
