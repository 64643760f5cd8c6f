/** Whether `value` is an http or https address, the only kinds that are published or opened. */
export const isWebUrl = (value) => typeof value === 'string' && /^https?:\/\/[^\s/]\S*$/i.test(value);
