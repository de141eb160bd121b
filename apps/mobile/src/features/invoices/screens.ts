import type { Month } from '@coldchain/domain';

import type { ScreenDefinitions } from '../../navigation/routes';
import { requirePermission } from '../colleagues/permission-guards';
import { requireSignIn } from '../sign-in/require-sign-in';
import { InvoiceDetailScreen } from './invoice-detail-screen';
import { InvoiceTitlesScreen } from './invoice-titles-screen';
import { InvoicesScreen } from './invoices-screen';
import { NewInvoiceScreen } from './request/new-invoice-screen';
import { RepeatInvoiceScreen } from './request/repeat-invoice-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Invoices: undefined;
    InvoiceDetail: { invoiceId: string };
    InvoiceTitles: undefined;
    /** `orderId` preselects an order that was paid in `month`. */
    NewInvoice: { month?: Month; orderId?: string } | undefined;
    RepeatInvoice: { invoiceId: string };
  }
}

export const INVOICE_SCREENS: ScreenDefinitions = {
  Invoices: {
    component: requireSignIn(requirePermission('billing', InvoicesScreen)),
    linking: 'invoices',
  },
  InvoiceDetail: {
    component: requireSignIn(requirePermission('billing', InvoiceDetailScreen)),
    linking: 'invoices/:invoiceId',
  },
  InvoiceTitles: {
    component: requireSignIn(requirePermission('billing', InvoiceTitlesScreen)),
    linking: 'invoice-titles',
  },
  NewInvoice: {
    component: requireSignIn(requirePermission('billing', NewInvoiceScreen)),
    linking: 'invoices/new',
  },
  RepeatInvoice: {
    component: requireSignIn(requirePermission('billing', RepeatInvoiceScreen)),
    linking: 'invoices/:invoiceId/repeat',
  },
};
