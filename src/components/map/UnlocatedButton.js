import { listLocatedSites } from '@munpae/domain';
import { memo, useMemo, useState } from 'react';
import useI18n from '../../hooks/useI18n';
import Chip from '../common/Chip';
import StatePanel from '../common/StatePanel';
import { formatCount } from './mapText';
import PinListSheet from './PinListSheet';

/** Opens the list of those `notices` that have no pin. */
function UnlocatedButton({ notices }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const unlocatedNotices = useMemo(() => notices.filter((notice) => listLocatedSites(notice).length === 0), [notices]);
  const label = formatCount(t, 'map.noLocation', unlocatedNotices.length);
  return (
    <>
      <Chip role="button" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PinListSheet
          title={label}
          hint={t('map.noLocationHint')}
          notices={unlocatedNotices}
          emptyState={<StatePanel icon="location-outline" title={t('map.noLocationEmpty')} />}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default memo(UnlocatedButton);
