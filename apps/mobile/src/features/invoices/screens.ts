import type { Month } from '@coldchain/domain';

import type { ScreenDefinitions } from '../../navigation/routes';
import { requireMember } from '../colleagues/permission-guards';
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
  Invoices: { component: requireMember('billing', InvoicesScreen), linking: 'invoices' },
  InvoiceDetail: {
    component: requireMember('billing', InvoiceDetailScreen),
    linking: 'invoices/:invoiceId',
  },
  InvoiceTitles: {
    component: requireMember('billing', InvoiceTitlesScreen),
    linking: 'invoice-titles',
  },
  NewInvoice: { component: requireMember('billing', NewInvoiceScreen), linking: 'invoices/new' },
  RepeatInvoice: {
    component: requireMember('billing', RepeatInvoiceScreen),
    linking: 'invoices/:invoiceId/repeat',
  },
};
