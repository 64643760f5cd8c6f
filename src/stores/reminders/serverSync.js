import { getReminderId, hashInstallId, HOUR_MS, toKoreaDate } from '@munpae/domain';
import { syncNotices } from '../notices/syncNotices.js';
import { isAwaitingServer } from './changeAnnouncements.js';
import { indexByReminderKey, readInputs } from './inputs.js';
import { listPendingReminders } from './selectors.js';
import { createDevice, DEVICE_KEY, isDeviceOutdated, listWrites } from './uploadQueue.js';

const RETRYABLE_STATUSES = [408, 429];
const MAX_REPORT_AGE_MS = HOUR_MS;
const UNREGISTERED_STATE = { registration: null, serverReminders: {}, refusals: {} };

const isClientError = ({ response }) => response?.status >= 400 && response.status < 500;

const isRefusal = (error) => isClientError(error) && !RETRYABLE_STATUSES.includes(error.response.status);

// Any other 5xx can follow a commit, as when a proxy times out.
const wasNotApplied = (error) => isClientError(error) || error.response?.status === 503;

const createUnsentReminder = ({ noticeId, kind, offsetDays, windowId, deadlineDate }) => ({
  noticeId,
  kind,
  offsetDays,
  windowId,
  deadlineDate,
  state: 'CANCELLED',
  channel: 'LOCAL',
  isSelected: false,
  pushedDeadlines: [],
  noticeUpdatedAt: null,
  notifiedSnapshot: null,
  isChangePending: false,
  isUncertain: false,
});

/**
 * Returns the operations that send requests. Each rejects if a request should be repeated later.
 * Before a write, the reminders that it affects are saved as uncertain. If no answer arrives, the device delivers
 * them too, which can duplicate a notification but cannot lose one.
 */
export function createServerSync(context, reconcile) {
  const { services, stores } = context;
  const { api, clock, identity, logger, pushGateway } = services;
  const getState = () => stores.reminders.getState();
  const setState = (patch) => stores.reminders.setState(patch);
  let lastReportAt = -Infinity;

  function requireInputs() {
    const inputs = readInputs(context);
    if (!inputs) throw new Error('A store that reminders depend on is not loaded');
    return inputs;
  }

  const listQueuedWrites = () => listWrites(requireInputs()).filter(({ isRefused }) => !isRefused);

  const markReminders = (reminders, isUncertain) =>
    indexByReminderKey(reminders.map((reminder) => ({ ...reminder, isUncertain })));

  const saveRefusal = (key, signature) => setState({ refusals: { ...getState().refusals, [key]: signature } });

  /** Loads a merge or split that an answer reveals, so that no write or report is applied to the wrong notice. */
  async function refreshNotices() {
    await syncNotices(context);
    await stores.notices.getState().flush();
    await reconcile();
  }

  /** Whether `reminders`, a complete report, lacks an acknowledged notice or names one that is cached as merged. */
  function hasMovedReminder(reminders) {
    const { serverReminders, resolveNoticeId } = requireInputs();
    const reportedIds = [...new Set(reminders.map(({ noticeId }) => noticeId))];
    if (reportedIds.some((noticeId) => resolveNoticeId(noticeId) !== noticeId)) return true;
    const isMoved = ({ noticeId, isSelected }) => isSelected && !reportedIds.includes(noticeId);
    return reportedIds.length > 0 && Object.values(serverReminders).some(isMoved);
  }

  async function saveReport(reminders, patch) {
    if (hasMovedReminder(reminders)) await refreshNotices();
    lastReportAt = clock.now();
    setState({ ...patch, serverReminders: markReminders(reminders, false) });
    await reconcile();
  }

  /** Discards the acknowledgements of another install or dataset, so that everything is uploaded again. */
  function dropForeignState({ installHash, datasetId }) {
    const { registration } = getState();
    if (!registration) return;
    if (registration.installHash !== installHash) setState(UNREGISTERED_STATE);
    else if (datasetId !== null && registration.datasetId !== datasetId) {
      // The install stays registered, because a restored database can hold reminders that the user has removed.
      setState({ ...UNREGISTERED_STATE, registration: { ...registration, datasetId, isUncertain: true } });
    }
  }

  /** Whether the server may have pushed, or failed to push, something since its last report. */
  function isReportOutdated() {
    const inputs = requireInputs();
    const { state, subscriptions, now } = inputs;
    const pushReminders = listPendingReminders(state).filter(({ channel }) => channel === 'PUSH');
    const isOverdue = (remote) =>
      remote.channel === 'PUSH' && remote.state === 'SCHEDULED' && remote.deadlineDate <= toKoreaDate(now);
    return (
      Object.values(state.serverReminders).some(isOverdue) ||
      pushReminders.some(({ fireAt }) => fireAt <= now || Math.abs(now - lastReportAt) > MAX_REPORT_AGE_MS) ||
      subscriptions.some((subscription) => isAwaitingServer(inputs, subscription))
    );
  }

  /** Whether the relay has rejected the token. The server keeps trying it until a write acknowledges that. */
  function isTokenRejected() {
    const { registration, serverReminders } = getState();
    const isLocal = ({ channel, isSelected }) => isSelected && channel === 'LOCAL';
    return Boolean(registration?.isPushPossible) && Object.values(serverReminders).some(isLocal);
  }

  async function createCurrentDevice(installId) {
    // Without a connection the system may withhold a token that is still valid.
    if (stores.sync.getState().isOffline) return createDevice(requireInputs());
    const canPush = requireInputs().isEnabled && stores.notices.getState().meta?.isPushAvailable;
    const pushToken = canPush ? await pushGateway.register(installId) : null;
    return createDevice(requireInputs(), pushToken);
  }

  async function uploadDevice({ installId, scope, device }) {
    const { registration, serverReminders } = getState();
    const keepsChannel = ['pushToken', 'notificationsEnabled'].every(
      (key) => device[key] === registration?.device?.[key],
    );
    const isPushPossible = Boolean(registration?.isPushPossible || device.pushToken);
    setState({
      registration: { ...scope, device: registration?.device ?? null, isUncertain: true, isPushPossible },
      serverReminders: keepsChannel ? serverReminders : markReminders(Object.values(serverReminders), true),
    });
    await getState().flush();
    try {
      const { channel, reminders } = await api.devices.putDevice(installId, device);
      await saveReport(reminders, {
        registration: { ...scope, device, isUncertain: false, isPushPossible: channel === 'PUSH' },
      });
    } catch (error) {
      if (wasNotApplied(error) && registration) setState({ registration, serverReminders });
      if (!isRefusal(error)) throw error;
      logger.logError('The server refused the device settings', error);
      saveRefusal(DEVICE_KEY, JSON.stringify(device));
    }
  }

  /** Resolves to the server's notice id, which is the survivor's after a merge that the device has not seen. */
  async function uploadWrite(installId, { key, method, reminder, request, signature }) {
    const { noticeId, kind, offsetDays } = reminder;
    const previous = requireInputs().serverReminders[key] ?? createUnsentReminder(reminder);
    const saveReminder = (value) => setState({ serverReminders: { ...requireInputs().serverReminders, [key]: value } });
    saveReminder({ ...previous, isUncertain: true });
    await getState().flush();
    try {
      if (method === 'PUT') {
        const answer = await api.reminders.putReminder(request);
        saveReminder({ ...answer, noticeId, isUncertain: false });
        return answer.noticeId;
      }
      await api.reminders.deleteReminder(getReminderId({ installId, noticeId, kind, offsetDays }));
      saveReminder({ ...previous, state: 'CANCELLED', isSelected: false, isUncertain: false });
    } catch (error) {
      if (wasNotApplied(error)) saveReminder(previous);
      if (!isRefusal(error)) throw error;
      logger.logError(`The server refused ${method} /reminders`, error);
      saveRefusal(key, signature);
      // The usual cause is a notice that changed after the last sync.
      await stores.notices.getState().fetchNotice(noticeId);
    }
    return noticeId;
  }

  async function uploadChanges() {
    if (!getState().registration && listQueuedWrites().length === 0) return;
    const installId = await identity.getInstallId();
    const scope = {
      installHash: hashInstallId(installId),
      datasetId: stores.notices.getState().meta?.datasetId ?? null,
    };
    dropForeignState(scope);
    if (getState().isUploadPaused) return;

    const device = await createCurrentDevice(installId);
    const hasWrites = listQueuedWrites().length > 0 || isDeviceOutdated(getState(), device);
    // Reading first also keeps an offline device from marking the server's reminders as uncertain.
    if (getState().registration?.isPushPossible && (hasWrites || isReportOutdated())) {
      await saveReport(await api.reminders.listReminders());
    }
    // The device precedes every new reminder, because the server purges idle installs.
    const needsDevice =
      isDeviceOutdated(getState(), device) ||
      isTokenRejected() ||
      listQueuedWrites().some(({ method }) => method === 'PUT');
    if (needsDevice && getState().refusals[DEVICE_KEY] !== JSON.stringify(device)) {
      await uploadDevice({ installId, scope, device });
    }
    for (const write of listQueuedWrites()) {
      const noticeId = await uploadWrite(installId, write);
      if (noticeId === write.reminder.noticeId) continue;
      await refreshNotices();
      // The remaining writes were computed for separate notices.
      if (requireInputs().resolveNoticeId(write.reminder.noticeId) === noticeId) return uploadChanges();
    }
  }

  async function deleteServerData() {
    const installId = await identity.getInstallId();
    if (getState().registration?.isPushPossible) await saveReport(await api.reminders.listReminders());
    const { registration, serverReminders } = getState();
    setState({
      registration: registration && { ...registration, isUncertain: true },
      serverReminders: markReminders(Object.values(serverReminders), true),
    });
    await getState().flush();
    await api.devices.deleteDevice(installId);
    setState(UNREGISTERED_STATE);
  }

  return { uploadChanges, deleteServerData };
}
