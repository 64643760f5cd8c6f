import { createProfileDraft, parseProfileDraft, updateProfileDraft } from '@munpae/domain';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { showToast } from '../../feedback/toast';
import { useClockStore, useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { colors, tones } from '../../theme';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import ConfirmationDialog from '../common/ConfirmationDialog';
import IconRow from '../common/IconRow';
import SettingRow from '../common/SettingRow';
import StackScreen from '../common/StackScreen';
import DiscardGuard from './DiscardGuard';
import ProfileSection from './ProfileSection';

// Longer than a double tap, whose second tap would otherwise reach the screen beneath.
const CLOSE_DELAY_MS = 400;

const hasAnswer = (profile, { field, flags = [field] }) => flags.some((key) => profile?.[key] !== undefined);

/** The questions of "Can I apply?". It reads the saved profile once, so the store must be loaded. */
export default function ProfileForm() {
  const { t, locale } = useI18n();
  const navigation = useNavigation();
  const profileStore = useStores().profile;
  const today = useClockStore((state) => state.today);
  const [savedProfile] = useState(() => profileStore.getState().profile);
  const [initialDraft] = useState(() => createProfileDraft(savedProfile, locale));
  const [draft, setDraft] = useState(initialDraft);
  const [showsAllSections, setShowsAllSections] = useState(savedProfile !== null);
  const [focusRequest, setFocusRequest] = useState(null);
  // EDITING, CONFIRMING_DELETION, WRITING, SAVE_FAILED, DELETION_FAILED or DONE.
  const [status, setStatus] = useState('EDITING');
  const { profile, questions, errors } = parseProfileDraft(draft, today);

  useEffect(() => {
    if (status !== 'DONE') return undefined;
    const timeoutId = setTimeout(() => navigation.isFocused() && navigation.goBack(), CLOSE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [status, navigation]);

  const handleAnswer = useCallback((field, answer) => {
    setDraft((previous) => updateProfileDraft(previous, field, answer));
    setFocusRequest(null);
  }, []);

  async function finishWrite(write, message, failedStatus) {
    setStatus('WRITING');
    const isWritten = await write;
    if (isWritten) showToast({ message });
    setStatus(isWritten ? 'DONE' : failedStatus);
  }

  function handleSave() {
    if (errors.length > 0) setFocusRequest({ ...errors[0] });
    else finishWrite(profileStore.getState().saveProfile(profile), t('profile.saved'), 'SAVE_FAILED');
  }

  const handleDelete = () =>
    finishWrite(profileStore.getState().deleteProfile(), t('profile.deleted'), 'DELETION_FAILED');

  function renderSection(section) {
    const sectionQuestions = questions.filter((question) => question.section === section);
    return (
      <ProfileSection
        key={section}
        section={section}
        questions={sectionQuestions}
        isInitiallyOpen={section === 'BASIC' || sectionQuestions.some((question) => hasAnswer(savedProfile, question))}
        draft={draft}
        focusRequest={focusRequest}
        onAnswer={handleAnswer}
      />
    );
  }

  const sections = showsAllSections ? [...new Set(questions.map(({ section }) => section))] : ['BASIC'];
  const failure = focusRequest ? 'INVALID' : status.endsWith('_FAILED') && status;
  const failureMessage =
    failure && t(`profile.failure.${failure}`, { label: t(`profile.${focusRequest?.field}.label`) });
  return (
    <StackScreen
      title={t('profile.title')}
      banner={failure ? <Banner icon="alert-circle-outline" tone={tones.danger} message={failureMessage} /> : null}
      footer={
        <ActionButton
          label={t('profile.save')}
          isBusy={status === 'WRITING' || status === 'DONE'}
          onPress={handleSave}
          style={styles.save}
        />
      }
    >
      <IconRow icon="lock-closed-outline" text={t('profile.introduction')} />
      {sections.map(renderSection)}
      {!showsAllSections && (
        <ActionButton variant="text" label={t('profile.showMoreQuestions')} onPress={() => setShowsAllSections(true)} />
      )}
      {savedProfile ? (
        <SettingRow
          title={t('profile.delete.action')}
          titleColor={colors.danger}
          icon="trash-outline"
          onPress={() => setStatus('CONFIRMING_DELETION')}
        />
      ) : null}
      {status === 'CONFIRMING_DELETION' && (
        <ConfirmationDialog
          title={t('profile.delete.title')}
          message={t('profile.delete.message')}
          confirmLabel={t('profile.delete.confirm')}
          onConfirm={handleDelete}
          onCancel={() => setStatus('EDITING')}
        />
      )}
      <DiscardGuard hasChanges={status !== 'DONE' && !isEqual(draft, initialDraft)} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});
