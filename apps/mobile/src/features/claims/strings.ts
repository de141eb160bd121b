import { defineStrings } from '../../i18n/define-strings';
import { UNKNOWN_STATUS } from '../../i18n/terms';

export const useClaimStrings = defineStrings({
  claims: { en: 'Claims', zh: '理赔' },
  fileClaim: { en: 'File a claim', zh: '申请理赔' },
  answerQuestion: { en: 'Answer our question', zh: '补充理赔材料' },
  getCompensation: { en: 'Get your compensation', zh: '领取赔款' },
  orderBadge: { en: 'Claim · {{state}}', zh: '理赔{{state}}' },
  inProgress: { en: 'Claim in progress', zh: '理赔中' },
  claimNumber: { en: 'Claim {{number}}', zh: '理赔单 {{number}}' },
  orderNumber: { en: 'Order {{number}}', zh: '运单 {{number}}' },
  limit: { en: 'Claim limit', zh: '赔付上限' },
  amount: { en: 'Amount claimed', zh: '申请金额' },
  claimed: { en: 'Claimed', zh: '申请金额' },
  kind: { en: 'What went wrong', zh: '理赔类型' },
  compensation: { en: 'Compensation', zh: '赔款' },
  freightReduction: { en: 'Freight reduced by', zh: '运费调减' },

  temperature: { en: 'Thawed or spoiled', zh: '化冻变质' },
  damage: { en: 'Damaged', zh: '货物受损' },
  shortage: { en: 'Pieces missing', zh: '货物短少' },
  delay: { en: 'Late', zh: '运输延误' },
  loss: { en: 'Lost', zh: '货物丢失' },
  other: { en: 'Other', zh: '其他' },

  submitted: { en: 'Under review', zh: '审核中' },
  information_requested: { en: 'Needs your answer', zh: '待补充材料' },
  needsPayee: { en: 'Needs your bank account', zh: '待填收款账户' },
  awaitsTransfer: { en: 'Awaiting transfer', zh: '待汇款' },
  approved: { en: 'Approved', zh: '已通过' },
  completed: { en: 'Completed', zh: '已完成' },
  rejected: { en: 'Rejected', zh: '已驳回' },
  withdrawn: { en: 'Withdrawn', zh: '已撤回' },
  unknownStatus: UNKNOWN_STATUS,

  answer: { en: 'Answer', zh: '补充材料' },
  payee: { en: 'Bank account', zh: '收款账户' },
  photo: { en: 'Photo {{number}}', zh: '照片 {{number}}' },
});
