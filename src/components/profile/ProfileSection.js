import { useState } from 'react';
import useI18n from '../../hooks/useI18n';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import ProfileQuestion from './ProfileQuestion';

/** A card of questions. Those that only sales need stay behind a button until one is answered. */
export default function ProfileSection({ section, questions, draft, focusRequest, onAnswer }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(
    () => section !== 'SALE' || questions.some(({ field }) => draft[field] !== null && draft[field] !== ''),
  );
  const hint = t(`profile.section.${section}.hint`, '');
  return (
    <Card title={t(`profile.section.${section}.title`)}>
      {hint ? <StyledText variant="detail">{hint}</StyledText> : null}
      {isOpen ? (
        questions.map((question) => (
          <ProfileQuestion
            key={question.field}
            question={question}
            answer={draft[question.field]}
            focusRequest={focusRequest?.field === question.field ? focusRequest : null}
            onAnswer={onAnswer}
          />
        ))
      ) : (
        <ActionButton variant="outline" label={t('profile.showSaleQuestions')} onPress={() => setIsOpen(true)} />
      )}
    </Card>
  );
}
