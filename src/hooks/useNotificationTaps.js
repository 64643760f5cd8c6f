import { useEffect } from 'react';
import { useServices } from './stores';

/** Calls `openNotice(noticeId)` once for each tapped notification, including the one that launched the app. */
export default function useNotificationTaps(openNotice) {
  const { notifications } = useServices();
  useEffect(() => notifications.subscribeToTaps(openNotice), [notifications, openNotice]);
}
