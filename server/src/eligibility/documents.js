import {
  CERTIFIED_FIELDS,
  createAlternatives,
  createAnswerRule,
  createChildRule,
  createMaritalRule,
  createRule,
  createStatusRule,
} from './ruleBuilders.js';

const createDocument = (id, ko, en, fields) => ({ id, label: { ko, en }, ...fields });

/**
 * The documents that applicants usually submit. One with `isCommon` belongs to every programme, and the others to the
 * programmes and categories that list their id. One with a `rule` is listed only for an applicant who passes it.
 * Bookmarks store the ids, so they never change.
 */
export const DOCUMENTS = [
  createDocument('RESIDENT_REGISTER', '주민등록표등본', 'Resident register (주민등록표등본)', { isCommon: true }),
  createDocument('FAMILY_RELATIONS', '가족관계증명서(상세)', 'Detailed family certificate (가족관계증명서)', {
    isCommon: true,
  }),
  createDocument('PRIVACY_CONSENT', '개인정보 수집·이용 동의서', 'Personal data consent (개인정보 동의서)', {
    isCommon: true,
  }),
  createDocument('FINANCIAL_CONSENT', '금융정보 제공 동의서', 'Financial data consent (금융정보 제공 동의서)'),
  createDocument('ASSET_STATEMENT', '자산 보유 사실확인서', 'Statement of assets (자산 보유 사실확인서)'),
  createDocument('APPLICATION_FORM', '공급신청서', 'Application form (공급신청서)'),
  createDocument('CURRENT_LEASE', '지금 사는 집의 임대차계약서', 'Your current lease (임대차계약서)'),
  createDocument('RESIDENCE_HISTORY', '주민등록표초본', 'Address history (주민등록표초본)'),
  createDocument('SUBSCRIPTION_RANK', '청약통장 순위확인서', 'Subscription rank certificate (순위확인서)', {
    rule: createRule('SUBSCRIPTION', { minPaymentCount: 1 }),
  }),
  createDocument(
    'SINGLE_WAITING_LIST',
    '예비입주자 중복선정 불가사항 확인서',
    'Waiting list acknowledgement (중복선정 불가사항 확인서)',
  ),
  createDocument('ENROLMENT', '재학증명서 또는 졸업증명서', 'Enrolment or graduation certificate (재학·졸업증명서)', {
    rule: createAlternatives(createAnswerRule('isStudent', true), createAnswerRule('isEnrolled', true)),
  }),
  createDocument('PARENT_CONSENT', '부모님의 개인정보 동의서', "Your parents' consent (부모 동의서)"),
  createDocument(
    'PENSION',
    '국민연금 가입증명서(소득이 있을 때)',
    'National pension record, if you work (국민연금 가입증명서)',
  ),
  createDocument('MARRIAGE', '혼인관계증명서', 'Marriage certificate (혼인관계증명서)'),
  createDocument(
    'FUTURE_HOUSEHOLD',
    '예비신혼부부 세대구성 확인서',
    'Statement of your future household (세대구성 확인서)',
    {
      rule: createMaritalRule(['ENGAGED']),
    },
  ),
  createDocument('NON_HOMEOWNER_PLEDGE', '무주택서약서', 'Non-homeowner pledge (무주택서약서)'),
  createDocument(
    'CHILD_CERTIFICATE',
    '만 14세 미만 자녀의 기본증명서',
    'Basic certificate of each child under 14 (기본증명서)',
    {
      rule: createChildRule(13),
    },
  ),
  createDocument('ENTRY_RECORD', '출입국에 관한 사실증명', 'Entry and exit record (출입국 사실증명)'),
  // The age of an unborn child is -1.
  createDocument('PREGNANCY', '임신진단서', 'Pregnancy certificate (임신진단서)', {
    isCommon: true,
    rule: createChildRule(-1),
  }),
  createDocument(
    'STATUS_CERTIFICATE',
    '수급자·장애인 등 자격 증명서',
    'Certificate of your benefit or other status (자격 증명서)',
    {
      rule: createStatusRule([...CERTIFIED_FIELDS, 'isDisabled', 'hasPriorityStatus']),
    },
  ),
];
