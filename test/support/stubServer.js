import { DEFAULT_REMINDER_TIME, getReminderId, planReminder, SOURCES } from '@munpae/domain';

/**
 * Answers the app's requests without a socket, through an axios `adapter`. It does not validate, page or push.
 * Tests may change `meta`, `ruleSets` and `isReachable`, call `publish(notices)`, and read `requests`
 * (`{ method, url, params, body }`).
 */
export function createStubServer({ clock, notices = [], ruleSets = [], meta }) {
  const noticesById = new Map(notices.map((notice) => [notice.id, notice]));
  const choicesById = new Map();
  const ingestedAt = new Date(clock.now()).toISOString();
  let reminderTime = DEFAULT_REMINDER_TIME;

  const listNotices = () => [...noticesById.values()];
  const getSyncedAt = () =>
    listNotices().reduce((latest, { updatedAt }) => (latest > updatedAt ? latest : updatedAt), null);

  function toReminder(id) {
    const { noticeId, ...choice } = choicesById.get(id);
    const notice = noticesById.get(noticeId);
    return {
      ...planReminder({ notice, ...choice, reminderTime, now: clock.now() }),
      id,
      channel: 'LOCAL',
      isSelected: true,
      pushedDeadlines: [],
      noticeUpdatedAt: notice.updatedAt,
      notifiedSnapshot: null,
      isChangePending: false,
    };
  }
  const listReminders = () => [...choicesById.keys()].map(toReminder);

  const routes = {
    'GET /meta': () => server.meta,
    'GET /eligibility-rules': () => ({ ruleSets: server.ruleSets }),
    'GET /notices': ({ params: { updatedAfter = '' } }) => ({
      notices: listNotices().filter(({ updatedAt }) => updatedAt > updatedAfter),
      nextPage: null,
      syncedAt: getSyncedAt(),
    }),
    'GET /notices/:id': ({ id }) =>
      listNotices().find(({ aliases, mergedIntoId }) => !mergedIntoId && aliases.includes(id)),
    'PUT /devices/:id': ({ body }) => {
      ({ reminderTime } = body);
      return { channel: 'LOCAL', reminders: listReminders() };
    },
    'DELETE /devices/:id': () => choicesById.clear(),
    'GET /reminders': () => ({ reminders: listReminders() }),
    'PUT /reminders': ({ body, installId }) => {
      const id = getReminderId({ installId, ...body });
      choicesById.set(id, body);
      return toReminder(id);
    },
    'DELETE /reminders/:id': ({ id }) => choicesById.delete(id),
  };

  const server = {
    isReachable: true,
    requests: [],
    ruleSets,
    meta: {
      datasetId: 'stub-dataset',
      lastIngestAt: ingestedAt,
      sourceErrors: {},
      sourceUpdatedAt: Object.fromEntries(SOURCES.map((source) => [source, ingestedAt])),
      isPushAvailable: false,
      rulesVersion: 'stub-rules',
      ...meta,
    },

    publish(changedNotices) {
      const updatedAt = new Date(Math.max(clock.now(), (Date.parse(getSyncedAt()) || 0) + 1)).toISOString();
      changedNotices.forEach((notice) => noticesById.set(notice.id, { ...notice, updatedAt }));
    },

    async adapter({ method, url, params, data, headers }) {
      const request = { method: method.toUpperCase(), url, params, body: data && JSON.parse(data) };
      server.requests.push(request);
      if (!server.isReachable) throw new Error('Network Error');
      const [, resource, id] = url.split('/').map(decodeURIComponent);
      const handleRequest = routes[`${request.method} /${resource}${id ? '/:id' : ''}`];
      const body = handleRequest({ ...request, id, installId: headers.get('X-Install-Id') });
      if (request.method === 'DELETE') return { status: 204 };
      if (!body) throw Object.assign(new Error(`${url} was not found`), { response: { status: 404 } });
      return { status: 200, data: JSON.stringify(body) };
    },
  };
  return server;
}
