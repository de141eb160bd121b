import type { Permission } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { PermissionGuard } from './permission-guards';

const PERMISSION_BY_ACTION = {
  book: 'dispatch',
  acknowledge: 'dispatch',
  decide: 'dispatch',
  claim: 'dispatch',
  pay: 'billing',
  viewBilling: 'billing',
  setPayee: 'billing',
} as const satisfies Record<string, Permission>;

const useNotes = defineStrings({
  book: { en: 'An owner or a dispatcher books the orders', zh: '下单请联系管理员或调度' },
  acknowledge: {
    en: 'An owner or a dispatcher can acknowledge this',
    zh: '请联系管理员或调度处理告警',
  },
  decide: {
    en: 'An owner or a dispatcher decides what happens next',
    zh: '请联系管理员或调度处理',
  },
  claim: { en: 'An owner or a dispatcher handles the claim', zh: '理赔请联系管理员或调度' },
  pay: { en: 'An owner or finance pays the freight', zh: '运费由管理员或财务支付' },
  viewBilling: {
    en: 'An owner or finance handles payments, invoices and statements',
    zh: '付款、发票和对账单由管理员或财务处理',
  },
  setPayee: { en: 'An owner or finance gives the bank account', zh: '收款账户由管理员或财务填写' },
});

type GuardedAction = keyof typeof PERMISSION_BY_ACTION;

/** Shows the controls for `action`, or says who can take it. */
export function ActionGuard({
  action,
  children,
}: {
  action: GuardedAction;
  children: ReactNode;
}): ReactNode {
  const t = useNotes();
  return (
    <PermissionGuard permission={PERMISSION_BY_ACTION[action]} note={t(action)}>
      {children}
    </PermissionGuard>
  );
}
