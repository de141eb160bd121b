import { defineStrings } from '../../i18n/define-strings';

export const AGREEMENT_SECTIONS = [
  'service',
  'account',
  'orders',
  'payment',
  'monitoring',
  'disputes',
] as const;

export const useAgreementStrings = defineStrings({
  service: { en: 'The service', zh: '服务内容' },
  serviceText: {
    en: 'This agreement is between you and the operator above. The app lets you book refrigerated transport, follow its position and temperature, pay, and get receipts and invoices. The carrier that accepts your order transports the goods.',
    zh: '本协议由您与上方的运营方订立。您可通过本应用预订冷链运输、查看位置和温度、支付运费，并获取电子回单和发票。货物由接单的承运方运输。',
  },
  account: { en: 'Your account', zh: '您的账号' },
  accountText: {
    en: 'Sign in with your own phone number, and keep its codes to yourself. You can delete the account in Me once no order or claim is open or unpaid. The privacy policy says how we handle your data.',
    zh: '请使用本人手机号登录，并妥善保管验证码。没有进行中或未支付的运单、也没有未完成的理赔时，可在“我的”中注销账号。个人信息的处理方式见《隐私政策》。',
  },
  orders: { en: 'Orders', zh: '下单与取消' },
  ordersText: {
    en: 'State the goods, weight, temperature, addresses and contacts truthfully, and ship nothing that the law forbids. An order has a vehicle only once a carrier accepts it. The order’s page shows whether it can still be changed or cancelled. Another vehicle can take an order over. The operator can cancel an order before pickup, close a trip or suspend your booking, and tells you why.',
    zh: '请如实填写货物、重量、温度、地址和联系人，不得托运法律禁止的物品。承运方接单后，运单才有车辆承运。能否变更或取消以运单详情页的显示为准。运单可能改由其他车辆承运。运营方可在提货前取消运单、结束运输或暂停您下单，并告知原因。',
  },
  payment: { en: 'Prices and payment', zh: '价格与支付' },
  paymentText: {
    en: 'You see the price and its parts before you place an order. A later change of rates does not affect that order. A new address or weight is repriced, and holds only when you and the order’s carrier agree. The order lists any adjustment by the operator. Payment is due at unloading, and overdue freight can pause your booking. You can request an invoice for a completed order.',
    zh: '下单前会显示价格及明细，此后的费率调整不影响该运单。变更地址或重量将重新计价，经您和接单的承运方同意后生效。运营方对费用的调整会在运单中列明。运费在卸货时支付，逾期未付可能被暂停下单。已完成的运单可申请发票。',
  },
  monitoring: { en: 'Temperature and alerts', zh: '温度记录与告警' },
  monitoringText: {
    en: 'Temperatures and positions come from the carrier’s equipment, and arrival times are estimates. A lost signal or your phone’s settings can delay an alert or keep it from arriving.',
    zh: '温度和位置来自承运方的设备，到达时间为预估。信号中断或手机设置可能导致温度告警延迟或无法送达。',
  },
  disputes: { en: 'Complaints and disputes', zh: '投诉与争议' },
  disputesText: {
    en: 'For loss or damage, file a claim from the order within the period stated in Help, up to the claim limit shown before booking. For a wrong charge or a disputed decision, contact the operator above with the order number. The law of the People’s Republic of China applies, and this agreement limits none of your rights under it.',
    zh: '如遇货损、货差，可在“帮助与客服”所列期限内于运单详情页申请理赔，以下单前显示的赔付上限为限。费用有误或对理赔结果有异议的，请凭运单号联系上方的运营方。本协议适用中华人民共和国法律，不限制您依法享有的权利。',
  },
});
