import { findNotice } from '../stores/selectors';
import { useNoticeStore } from './stores';

/** Returns the notice that an id or alias refers to now, or undefined if the device does not have it. */
export default function useNotice(id) {
  return useNoticeStore((state) => findNotice(state, id));
}
