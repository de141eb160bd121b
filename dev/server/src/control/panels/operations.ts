import type { AccountSummary, ApiClient, CarrierSummary, OperationsKey } from '@coldchain/contract';
import lowerCase from 'lodash/lowerCase';

import { buildCouponGrant } from '../../scenarios';
import type { Panel, PanelButton, PanelRow } from '../panel';
import type { Simulation } from '../simulation';

const LATEST_FIVE = { query: { limit: 5 } };
const SUSPENSION = { reason: '资质待核实。Documents are under review.' };
const REINSTATEMENT = { reason: 'Documents verified' };

type NamedKey = OperationsKey & { key: string };
interface Subject {
  id: string;
}

function buildSuspensionButton(
  kind: 'shipper' | 'carrier',
  { id, suspension }: AccountSummary | CarrierSummary,
): PanelButton {
  return suspension
    ? { label: `Reinstate ${kind}`, action: `reinstate-${kind}`, body: { id } }
    : { label: `Suspend ${kind}`, action: `suspend-${kind}`, body: { id } };
}

function buildShipperRow(account: AccountSummary): PanelRow {
  const grantButton = { label: 'Grant coupon', action: 'grant-coupon', body: { id: account.id } };
  return {
    text: `Shipper ${account.phone}`,
    buttons: [grantButton, buildSuspensionButton('shipper', account)],
  };
}

function buildCarrierRow(carrier: CarrierSummary): PanelRow {
  return {
    text: `${carrier.name} · ${carrier.vehicleCount} vehicles`,
    buttons: [buildSuspensionButton('carrier', carrier)],
  };
}

function buildKeyRow(namedKey: NamedKey | undefined): PanelRow {
  const button = namedKey
    ? { label: 'Revoke key', action: 'revoke-key', body: { id: namedKey.id } }
    : { label: 'Use a named key', action: 'issue-key', body: {} };
  return { text: `Key of this panel: ${namedKey?.name ?? 'settings'}`, buttons: [button] };
}

export function createOperationsPanel({ stack, store, operationsApi }: Simulation): Panel {
  function findNamedKey(): NamedKey | undefined {
    const namedKey = store.get<NamedKey>('operationsKey');
    return namedKey?.revokedAt ? undefined : namedKey;
  }

  function getApi(): ApiClient {
    const namedKey = findNamedKey();
    return namedKey ? stack.createClient(namedKey.key) : operationsApi;
  }

  return {
    title: 'Operations',
    async listRows() {
      const counts = Object.entries(await operationsApi.countQueuedOrders());
      return [
        { text: counts.map(([queue, count]) => `${lowerCase(queue)}: ${count}`).join(' · ') },
        ...(await operationsApi.listShippers(LATEST_FIVE)).items.map(buildShipperRow),
        ...(await operationsApi.listCarriers(LATEST_FIVE)).items.map(buildCarrierRow),
        buildKeyRow(findNamedKey()),
      ];
    },
    actions: {
      'grant-coupon': ({ id }: Subject) => getApi().grantCoupons({ body: buildCouponGrant([id]) }),
      'suspend-shipper': ({ id }: Subject) =>
        getApi().suspendShipper({ params: { accountId: id }, body: SUSPENSION }),
      'reinstate-shipper': ({ id }: Subject) =>
        getApi().reinstateShipper({ params: { accountId: id }, body: REINSTATEMENT }),
      'suspend-carrier': ({ id }: Subject) =>
        getApi().suspendCarrier({ params: { carrierId: id }, body: SUSPENSION }),
      'reinstate-carrier': ({ id }: Subject) =>
        getApi().reinstateCarrier({ params: { carrierId: id }, body: REINSTATEMENT }),
      async 'issue-key'() {
        const body = { name: 'Support desk', reason: 'Shift started' };
        await store.set('operationsKey', await operationsApi.createOperationsKey({ body }));
      },
      async 'revoke-key'({ id }: Subject) {
        const request = { params: { keyId: id }, body: { reason: 'Shift ended' } };
        await store.set('operationsKey', await operationsApi.revokeOperationsKey(request));
      },
    },
  };
}
