import { createProfileDraft, parseProfileDraft, updateProfileDraft } from '@munpae/domain';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { showToast } from '../../feedback/toast';
import { blockTouches } from '../../feedback/touchBlock';
import { useClockStore, useProfileStore, useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useLiveRegion from '../../hooks/useLiveRegion';
import { colors, radius, spacing } from '../../theme';
import ActionButton from '../common/ActionButton';
import StyledText from '../common/StyledText';
import { completeFlags } from './FlagsInput';
import ProfileQuestion from './ProfileQuestion';

function QuestionForm({ question, heading, headingProps, onSave }) {
  const { t, locale } = useI18n();
  const profileStore = useStores().profile;
  const savedProfile = useProfileStore((state) => state.profile);
  const today = useClockStore((state) => state.today);
  const savedDraft = createProfileDraft(savedProfile, locale);
  // Only the edited answers are kept, so that an edit on the profile screen is never overwritten.
  const [edits, setEdits] = useState(() =>
    question.flags ? { [question.field]: completeFlags(savedDraft[question.field]) } : {},
  );
  const [visibleFields, setVisibleFields] = useState([question.field]);
  const [focusRequest, setFocusRequest] = useState(null);
  const draft = Object.entries(edits).reduce((previous, entry) => updateProfileDraft(previous, ...entry), savedDraft);
  const { profile, questions, errors } = parseProfileDraft(draft, today);

  function handleAnswer(field, answer) {
    setEdits({ ...edits, [field]: answer });
    setFocusRequest(null);
  }

  async function handleSave() {
    if (errors.length > 0) {
      // An answer that contradicts another one brings up both questions.
      setVisibleFields([...visibleFields, errors[0].field, errors[0].otherField]);
      setFocusRequest({ ...errors[0] });
      return;
    }
    blockTouches();
    const isStored = await profileStore.getState().saveProfile(profile);
    if (!isStored) showToast({ message: t('profile.failure.SAVE_FAILED') });
    onSave();
  }

  return (
    <View style={styles.panel}>
      <StyledText {...headingProps} variant="detail">
        {heading}
      </StyledText>
      {questions
        .filter(({ field }) => visibleFields.includes(field))
        .map((visibleQuestion) => (
          <ProfileQuestion
            key={visibleQuestion.field}
            question={visibleQuestion}
            draft={draft}
            focusRequest={focusRequest}
            onAnswer={handleAnswer}
          />
        ))}
      <ActionButton label={t('profile.saveAnswer')} disabled={isEqual(draft, savedDraft)} onPress={handleSave} />
    </View>
  );
}

/** One profile question, asked where its answer changes a result. `onSave` is called once the profile has it. */
export default function InlineQuestion(props) {
  const liveRegionProps = useLiveRegion(props.heading);
  return <QuestionForm key={props.question.field} headingProps={liveRegionProps} {...props} />;
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.sm, borderRadius: radius.small, backgroundColor: colors.page },
});
