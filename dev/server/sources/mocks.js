import * as sourceList from '../../../server/src/ingestion/sources/sourceList.js';

/**
 * @typedef {object} SourceMock The module in this directory that has the name of the source's directory.
 * @property {(app, context: { posts, clock, sendDocument }) => Promise<void>} registerRoutes A Fastify plugin.
 * @property {(date: string, random) => object[]} [createSamples] Its own samples for a date, beside PROGRAMS.
 * @property {(posts, notice) => object} [findPost] Needed if a `sourceId` is not the id of a post.
 * @property {boolean} [hasCancellations]
 * @property {string} [apiKey] Needed if the source has a credential other than data.go.kr's.
 */

/** @type {Map<string, SourceMock>} By source. */
export const MOCKS = new Map(
  await Promise.all(
    Object.entries(sourceList).map(async ([name, { source }]) => [source, await import(`./${name}.js`)]),
  ),
);
