const LIVE_REGION_PROPS = { 'aria-live': 'polite' };

export default function useLiveRegion() {
  return LIVE_REGION_PROPS;
}
