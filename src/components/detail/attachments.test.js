import { listAttachments, listMainDocuments } from './attachments';

const createAttachment = (name, url = 'https://notices.example/file') => ({ kind: 'NOTICE', name, url });

test('only http and https attachments are listed', () => {
  const urls = ['https://a.example/1', 'http://a.example/2', 'javascript:alert(1)', 'intent://scan', 'file:///notice'];
  const attachments = urls.map((url) => createAttachment('공고문.pdf', url));
  expect(listAttachments({ attachments })).toEqual(attachments.slice(0, 2));
});

test.each([
  [['공고문.hwp', '공고문 요약본.pdf', '공고문.pdf'], ['공고문.pdf']],
  [['(정정 전) 공고문.pdf', '정정 공고문.hwp'], ['정정 공고문.hwp']],
  [
    ['A-2블록.pdf', 'A-3블록.pdf'],
    ['A-2블록.pdf', 'A-3블록.pdf'],
  ],
])('the main documents of %j are %j', (names, expected) => {
  const attachments = names.map((name) => createAttachment(name));
  expect(listMainDocuments({ attachments }).map(({ name }) => name)).toEqual(expected);
});
