import { useNoticeStore } from './stores';

/** Whether there is anything to list. Until then a screen shows `NoticeListState`. */
export default function useHasNotices() {
  return useNoticeStore((state) => state.listedNotices.length > 0);
}
