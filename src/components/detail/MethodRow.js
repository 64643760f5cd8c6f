import {
  countDaysEarlier,
  findMethodWindow,
  getUrlHost,
  hasDeadlinePassed,
  isSuspended,
  isWebUrl,
} from '@munpae/domain';
import { StyleSheet, View } from 'react-native';
import { useClockStore, useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useOpenLink from '../../hooks/useOpenLink';
import { formatPeriod } from '../../i18n/scheduleText';
import { spacing, surfaces, tones } from '../../theme';
import Badge from '../common/Badge';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import ActionButton from '../common/ActionButton';
import TextLink from '../common/TextLink';
import WrapRow from '../common/WrapRow';
import DocumentPageLink from './DocumentPageLink';
import OfficeAddress from './OfficeAddress';

/** Makes the application `window` of a method the user's own deadline, or says that it is. */
function OwnDeadlineControl({ notice, window, deadline }) {
  const { t } = useI18n();
  const { reminders } = useStores();
  const hasPassed = useClockStore(({ now }) => hasDeadlinePassed({ date: window.endDate, time: window.endTime }, now));
  if (deadline.origin === 'CHOSEN' && deadline.windowId === window.id) {
    return <IconRow icon="checkmark-circle" variant="label" color={tones.positive.text} text={t('method.isOwn')} />;
  }
  if (hasPassed) return null;
  const chooseWindow = () => reminders.getState().chooseWindow(notice, window.id);
  return <ActionButton variant="outline" label={t('method.makeOwn')} onPress={chooseWindow} style={styles.button} />;
}

/** One application method: its period, who may use it, and its site or address. */
export default function MethodRow({ notice, method, deadline }) {
  const i18n = useI18n();
  const { t } = i18n;
  const openLink = useOpenLink();
  const { kind, url, address, restriction, note, startDate, endDate } = method;
  const hasValidDates = !isSuspended(notice);
  const daysEarlier = hasValidDates ? countDaysEarlier(notice, method) : null;
  const window = daysEarlier === null ? null : findMethodWindow(notice, method);
  const isSourceSite = getUrlHost(url) === getUrlHost(notice.originalUrl);
  return (
    <View testID={`method-${kind}`} style={styles.row}>
      <WrapRow>
        <StyledText variant="bodyStrong">{t(`method.kind.${kind}`)}</StyledText>
        {daysEarlier !== null && (
          <Badge
            tone={tones.banner}
            label={daysEarlier > 0 ? t('method.daysEarlier', { count: daysEarlier }) : t('method.hoursEarlier')}
          />
        )}
        {isWebUrl(url) && (
          <TextLink
            role="link"
            label={isSourceSite ? t(`source.${notice.source}`, getUrlHost(url)) : getUrlHost(url)}
            icon="open-outline"
            onPress={() => openLink(url)}
            style={styles.site}
          />
        )}
      </WrapRow>
      {hasValidDates && (startDate || endDate) ? (
        <StyledText>{formatPeriod(i18n, method, deadline.today)}</StyledText>
      ) : null}
      {restriction ? <IconRow icon="person-outline" color={tones.caution.text} text={restriction} /> : null}
      {note ? <IconRow icon="information-circle-outline" text={note} /> : null}
      {address ? <OfficeAddress address={address} hasMapLink={kind === 'IN_PERSON'} /> : null}
      <DocumentPageLink notice={notice} page={method.documentPage} />
      {window && <OwnDeadlineControl notice={notice} window={window} deadline={deadline} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...surfaces.dividedRow, gap: spacing.xs },
  site: { marginLeft: 'auto' },
  button: { marginTop: spacing.xs },
});
