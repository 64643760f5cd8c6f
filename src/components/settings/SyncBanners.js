import OfflineBanner from './OfflineBanner';
import StaleDataBanner from './StaleDataBanner';
import StorageBanner from './StorageBanner';

export default function SyncBanners() {
  return (
    <>
      <OfflineBanner />
      <StaleDataBanner />
      <StorageBanner />
    </>
  );
}
