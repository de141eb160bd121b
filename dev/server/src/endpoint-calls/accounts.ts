import { removeSignature } from '@coldchain/contract';
import { DEFAULT_CONFIG } from '@coldchain/domain';

import {
  buildAddress,
  CITY_CODES,
  createOperationsClient,
  DEFAULT_INVOICE_TITLE,
  generatePhone,
  signInShipper,
  type Shipper,
} from '../scenarios';
import type { Stack } from '../stack';

export async function callAccountEndpoints(stack: Stack, { api }: Shipper): Promise<void> {
  const operations = createOperationsClient(stack);
  await operations.setConfigOverride({ body: { campaign: DEFAULT_CONFIG.campaign } });
  await operations.listConfigVersions({ query: {} });
  await operations.listAbandonedJobs({ query: {} });
  await operations.retryAbandonedJobs({ body: { kind: 'sample' } });

  await api.listMemberNames();
  await api.updateProfile({ body: { language: 'zh' } });
  await api.updateAlertSettings({ body: { smsEnabled: true } });

  const address = { ...buildAddress(CITY_CODES.hangzhou), label: 'Dock' };
  const { id: addressId } = await api.createAddress({ body: address });
  await api.updateAddress({ params: { addressId }, body: { ...address, label: 'Gate' } });
  await api.deleteAddress({ params: { addressId } });

  const { id: titleId } = await api.createInvoiceTitle({ body: DEFAULT_INVOICE_TITLE });
  await api.updateInvoiceTitle({
    params: { titleId },
    body: { ...DEFAULT_INVOICE_TITLE, title: '示例冷链有限公司' },
  });
  await api.deleteInvoiceTitle({ params: { titleId } });

  const { api: newAccount } = await signInShipper(stack);
  const phone = generatePhone();
  await newAccount.claimGift();
  await newAccount.sendSecondContactCode({ body: { phone } });
  await newAccount.confirmSecondContact({
    body: { phone, code: stack.smsSender.getLatestCode(phone) },
  });
  await newAccount.removeSecondContact();
  await newAccount.deleteAccount();
  await (await signInShipper(stack)).api.signOut();
  const unsignedToken = removeSignature((await signInShipper(stack)).token);
  await stack.createClient().revokeSession({ body: { unsignedToken } });
}
