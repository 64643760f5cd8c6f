import { useEffect } from 'react';
import { useNoticeStore } from './stores';

const BATCH_SIZE = 50;

/**
 * Calls `computeValue`, which caches its result, for every listed notice, in short tasks after mounting.
 * The input that first needs all the values then does not block on them. A null `computeValue` does nothing.
 */
export default function usePrecomputation(computeValue) {
  const notices = useNoticeStore((state) => state.listedNotices);
  useEffect(() => {
    let timer;
    function scheduleBatch(startIndex) {
      timer = setTimeout(() => {
        const endIndex = startIndex + BATCH_SIZE;
        for (const notice of notices.slice(startIndex, endIndex)) computeValue(notice);
        if (endIndex < notices.length) scheduleBatch(endIndex);
      });
    }
    if (computeValue) scheduleBatch(0);
    return () => clearTimeout(timer);
  }, [notices, computeValue]);
}
