import { INVOICE_STATE_TERMS } from '@coldchain/domain';

import { defineStrings } from '../../i18n/define-strings';
import { UNKNOWN_STATUS } from '../../i18n/terms';

export const useInvoiceStrings = defineStrings({
  ...INVOICE_STATE_TERMS,
  notRequested: { en: 'Not requested', zh: '未申请' },
  invoices: { en: 'Invoices', zh: '发票' },
  invoice: { en: 'Invoice', zh: '发票详情' },
  viewInvoice: { en: 'View Invoice', zh: '查看发票' },
  request: { en: 'Request Invoice', zh: '申请开票' },
  requestAgain: { en: 'Request again', zh: '重新申请' },
  requestedAgain: { en: 'These orders have been requested again.', zh: '这些运单已重新申请开票。' },
  viewNewRequest: { en: 'View new request', zh: '查看新申请' },
  noInvoices: { en: 'No invoices yet', zh: '暂无发票' },
  invoiceableHint: {
    en: 'An order can be invoiced once it is paid.',
    zh: '运单支付后即可申请开票。',
  },
  orderCount: { en: '{{count, number}} orders', zh: '{{count, number}} 个运单' },
  orderCount_one: { en: '1 order', zh: '1 个运单' },
  submittedHint: {
    en: 'We will notify you when the invoice is issued.',
    zh: '发票开具后，我们会通知您。',
  },
  rejectionReason: { en: 'Why it was rejected', zh: '驳回原因' },
  openPdf: { en: 'Open PDF', zh: '打开发票 PDF' },
  fileName: { en: 'invoice-{{date}}-{{amount}}.pdf', zh: '发票-{{date}}-{{amount}}.pdf' },
  title: { en: 'Invoice title', zh: '发票抬头' },
  taxId: { en: 'Tax ID', zh: '税号' },
  email: { en: 'Receiving email', zh: '接收邮箱' },
  emailInvalid: { en: 'Enter an email address', zh: '请输入正确的邮箱地址' },
  requestedOn: { en: 'Requested on', zh: '申请日期' },
  orders: { en: 'Orders', zh: '开票运单' },

  month: { en: 'Month of payment', zh: '支付月份' },
  selectMonth: { en: 'Select all of this month', zh: '全选本月' },
  selection: { en: 'Selected orders', zh: '已选运单' },
  selectedCount: { en: '{{count, number}} selected', zh: '已选 {{count, number}} 单' },
  nothingToInvoice: { en: 'No orders to invoice', zh: '暂无可开票的运单' },
  titleRequired: { en: 'Choose or add an invoice title', zh: '请选择或添加发票抬头' },
  ordersRequired: { en: 'Select at least one order', zh: '请至少选择一个运单' },
  orderLimit: {
    en: 'One invoice holds up to {{limit, number}} orders. Request the rest afterwards.',
    zh: '每张发票最多包含 {{limit, number}} 个运单，其余请另行申请。',
  },
  submit: { en: 'Submit request', zh: '提交申请' },
  ordersLeftOut: {
    en: '{{count, number}} selected orders are no longer available to invoice, and are left out.',
    zh: '所选运单中有 {{count, number}} 个已不可开票，不计入本次申请。',
  },
  ordersLeftOut_one: {
    en: '1 selected order is no longer available to invoice, and is left out.',
    zh: '所选运单中有 1 个已不可开票，不计入本次申请。',
  },

  confirmTitle: { en: 'Check the invoice details', zh: '请核对开票信息' },
  amountOfOrders: {
    en: 'Amount for {{count, number}} orders',
    zh: '开票金额（{{count, number}} 个运单）',
  },
  amountOfOrders_one: { en: 'Amount for 1 order', zh: '开票金额（1 个运单）' },
  confirm: { en: 'Confirm and submit', zh: '确认提交' },
  keepEditing: { en: 'Keep editing', zh: '返回修改' },
  titleChanged: {
    en: 'Not submitted: this title was edited or deleted on another device. Go back and check it.',
    zh: '未提交：该抬头已在其他设备上修改或删除，请返回核对。',
  },
  ordersChanged: {
    en: 'Not submitted: one of these orders is already in another request. Go back and check the rest.',
    zh: '未提交：有运单已在其他开票申请中，请返回核对。',
  },
  notReceived: {
    en: 'The request did not arrive. Submit it again.',
    zh: '申请未送达，请重新提交。',
  },

  titles: { en: 'Invoice titles', zh: '发票抬头' },
  noTitles: { en: 'No invoice titles', zh: '暂无发票抬头' },
  noTitlesHint: {
    en: "Save your company's name and tax ID once, and use them on every invoice.",
    zh: '保存单位名称和税号，开票时无需重复填写。',
  },
  addTitle: { en: 'Add title', zh: '添加抬头' },
  manageTitles: { en: 'Edit titles', zh: '管理抬头' },
  editTitle: { en: 'Edit title', zh: '编辑抬头' },
  deleteTitle: { en: 'Delete title', zh: '删除抬头' },
  deleteTitleMessage: {
    en: 'Delete {{title}}? Invoices already requested keep it.',
    zh: '确定删除“{{title}}”吗？已申请的发票不受影响。',
  },
  delete: { en: 'Delete', zh: '删除' },
  titleHint: { en: 'As on the business licence', zh: '与营业执照上的名称一致' },
  titleInvalid: { en: "Enter the company's name", zh: '请输入单位名称' },
  taxIdHint: { en: 'Unified social credit code', zh: '统一社会信用代码' },
  taxIdInvalid: { en: 'A tax ID has 18 letters or digits', zh: '税号须为 18 位数字或字母' },
  checksumFailed: { en: 'Check this number', zh: '请核对税号' },
  checksumFailedHint: {
    en: 'It may contain a typo. If it matches the business licence, you can still save it.',
    zh: '税号可能输入有误。如与营业执照一致，可直接保存。',
  },
  unknownStatus: UNKNOWN_STATUS,
});
