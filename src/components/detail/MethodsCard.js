import useI18n from '../../hooks/useI18n';
import Card from '../common/Card';
import { listAttachments } from './attachments';
import AttachmentsLink from './AttachmentsLink';
import MethodRow from './MethodRow';

/** Each way to apply, and the notice's files. `deadline` is that of `useDeadline`. */
export default function MethodsCard({ notice, deadline }) {
  const { t } = useI18n();
  const methods = notice.applicationMethods ?? [];
  const attachments = listAttachments(notice);
  const label = t(attachments.some(({ kind }) => kind === 'FORM') ? 'files.withForms' : 'files.all', {
    count: attachments.length,
  });
  return (
    <Card
      title={t(methods.length > 0 ? 'method.title' : 'files.title')}
      accessory={<AttachmentsLink label={label} attachments={attachments} />}
    >
      {methods.map((method, index) => (
        <MethodRow key={index} notice={notice} method={method} deadline={deadline} />
      ))}
    </Card>
  );
}
