import { ApiError, NetworkError, type ErrorCode } from '@coldchain/contract';
import { formatYuan, type Language } from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';

import { UnknownOutcomeError } from '../api/outcome';
import { defineStrings } from './define-strings';
import { useFormat } from './format';
import { usePermissionText } from './permission-text';

export const useErrorStrings = defineStrings({
  network: {
    en: 'Cannot reach the server. Check your connection and try again.',
    zh: '无法连接服务器，请检查网络后重试。',
  },
  unknownOutcome: {
    en: 'No answer from the server, so this may have gone through. The app checks when it reconnects.',
    zh: '服务器没有回应，操作可能已经生效。连接恢复后将自动核实。',
  },
  invalid_request: {
    en: 'Some details are not valid. Check them and try again.',
    zh: '部分信息有误，请检查后重试。',
  },
  unauthorized: { en: 'Please sign in again.', zh: '登录已失效，请重新登录。' },
  forbidden: { en: 'You do not have permission to do this.', zh: '您没有执行此操作的权限。' },
  not_found: {
    en: 'This does not exist, or belongs to another account.',
    zh: '内容不存在，或属于其他账号。',
  },
  conflict: {
    en: 'The status has just changed, so this is no longer possible.',
    zh: '状态刚刚发生变化，无法执行此操作。',
  },
  payload_too_large: { en: 'This is too large to send.', zh: '内容过大，无法提交。' },
  unsupported_media_type: { en: 'This file type is not supported.', zh: '不支持此文件类型。' },
  limit_reached: {
    en: 'You have reached the limit. Delete one to add another.',
    zh: '数量已达上限，请先删除一条。',
  },
  orderLimitReached: {
    en: 'You have reached the limit of {{limit}} active orders. Pay for an unloaded order or cancel one that you no longer need, then submit again.',
    zh: '进行中的运单已达 {{limit}} 单上限。请先支付已卸货的运单，或取消不再需要的运单，再重新提交。',
  },
  rate_limited: {
    en: 'Too many attempts. Try again in {{wait}}.',
    zh: '操作过于频繁，请 {{wait}}后再试。',
  },
  internal: { en: 'Something went wrong. Please try again.', zh: '出错了，请重试。' },
  unavailable: {
    en: 'The service is unavailable. Try again in a moment.',
    zh: '服务暂时不可用，请稍后重试。',
  },
  code_incorrect: { en: 'That code is not right.', zh: '验证码不正确。' },
  code_expired: {
    en: 'That code is no longer valid. Get a new one.',
    zh: '验证码已失效，请重新获取。',
  },
  account_has_open_orders: {
    en: 'Finish, pay or cancel your open orders first.',
    zh: '请先完成、支付或取消进行中的运单。',
  },
  account_has_open_claims: {
    en: 'A claim is still under review or awaits its compensation.',
    zh: '还有理赔正在审核或等待赔款。',
  },
  account_has_open_refunds: {
    en: 'We still owe you a refund. You can delete the account once it is sent.',
    zh: '还有退款尚未退回，退回后即可注销账号。',
  },
  not_a_member: { en: 'You are no longer a member of this account.', zh: '您已不是该账号的成员。' },
  already_member: { en: 'This number is already a member.', zh: '该手机号已是成员。' },
  last_owner: {
    en: 'A shared account needs an owner. Make a colleague an owner first.',
    zh: '共用账号至少需要一名管理员，请先将一位同事设为管理员。',
  },
  too_many_members: {
    en: 'The account is full. Remove a member or revoke an invitation first.',
    zh: '成员数量已达上限，请先移除成员或撤销邀请。',
  },
  too_many_accounts: {
    en: 'You cannot join more accounts. Leave one first.',
    zh: '加入的账号数量已达上限，请先退出一个。',
  },
  claim_too_large: { en: 'The amount is above the claim limit.', zh: '金额超过赔付上限。' },
  xls_file: {
    en: 'This is an older .xls file. Open it in Excel or WPS, save it as .xlsx, and import that.',
    zh: '这是旧版 .xls 文件。请用 Excel 或 WPS 打开，另存为 .xlsx 后再导入。',
  },
  csv_file: {
    en: 'This is a .csv file. Open it in Excel or WPS, and save it as .xlsx or copy and paste its rows.',
    zh: '这是 .csv 文件。请用 Excel 或 WPS 打开，另存为 .xlsx，或复制其中各行后粘贴。',
  },
  encrypted_file: {
    en: 'This file has a password. Save a copy without one, and import that.',
    zh: '文件已加密。请另存一份不带密码的副本后再导入。',
  },
  unreadable_file: {
    en: 'This cannot be read as a sheet. Choose an .xlsx file, or paste rows copied from one.',
    zh: '无法识别为表格。请选择 .xlsx 文件，或粘贴从表格中复制的行。',
  },
  workbook_too_large: {
    en: 'This workbook is too large. Copy only the rows to book into a new one, or paste them.',
    zh: '表格过大。请只把要下单的行复制到新表格，或直接粘贴。',
  },
  too_many_rows: {
    en: 'One import takes up to 500 orders. Split the sheet and import each part.',
    zh: '一次最多导入 500 单，请拆分后分批导入。',
  },
  no_orders_found: {
    en: 'No orders were found. Add headings such as Drop-off address and Weight, or use the template.',
    zh: '没有找到运单。请加上“卸货地址”“重量”等表头，或使用模板。',
  },
  account_suspended: {
    en: 'Your account is suspended, so you cannot book.',
    zh: '账号已被限制下单。',
  },
  gift_unavailable: {
    en: 'The welcome gift is no longer available.',
    zh: '新人礼包已领取或活动已结束。',
  },
  coupon_used: {
    en: 'That coupon is already used on another order.',
    zh: '该优惠券已用于其他运单。',
  },
  coupon_expired: { en: 'That coupon has expired.', zh: '该优惠券已过期。' },
  coupon_below_minimum: {
    en: "This order is below the coupon's minimum.",
    zh: '运单金额未达到优惠券使用门槛。',
  },
  too_many_stops: { en: 'This service allows one drop-off stop', zh: '该服务仅支持一个卸货地' },
  city_not_served: { en: 'Pickup not available in this city', zh: '该城市暂不支持提货' },
  market_required: {
    en: 'The market line runs between listed markets',
    zh: '市场专线的两端须为名录中的市场',
  },
  location_required: { en: 'The price needs an exact location', zh: '需要具体位置才能计算运费' },
  same_place: { en: 'Pickup and drop-off are the same place', zh: '装货地和卸货地相同' },
  vehicle_required: { en: 'Choose a vehicle length.', zh: '请选择车长。' },
  vehicle_too_small: {
    en: 'That vehicle is too small for the load.',
    zh: '该车型装不下这批货物。',
  },
  volume_too_large: {
    en: 'The largest truck holds {{maxVolume}} m³. Split the load into several orders.',
    zh: '最大车型可装 {{maxVolume}} 方，请拆成多单发运。',
  },
  window_in_past: {
    en: 'That pickup time has passed. Choose a later one.',
    zh: '该提货时间已过，请重新选择。',
  },
  window_reversed: {
    en: 'The pickup window must end after it starts.',
    zh: '提货结束时间须晚于开始时间。',
  },
  window_too_far: { en: 'Choose a pickup time within 90 days.', zh: '请选择 90 天内的提货时间。' },
  no_departure: {
    en: 'This line has no departure on this route for now. Choose another service.',
    zh: '该线路暂无班次，请改用其他服务。',
  },
  departure_unavailable: {
    en: 'That departure has closed or changed. Check the one shown now and try again.',
    zh: '该班次已截单或有调整，请核对最新班次后重试。',
  },
  latest_arrival_too_early: {
    en: 'The load arrives {{earliestArrival}} at the earliest. Choose an earlier pickup or a later latest arrival.',
    zh: '最早 {{earliestArrival}} 才能送达，请提前提货或推迟最晚送达时间。',
  },
  declared_value_too_high: {
    en: 'You can declare at most {{maxDeclaredValue}}. For more, contact customer service.',
    zh: '声明价值最高 {{maxDeclaredValue}}，如需提高请联系客服。',
  },
  booking_paused: {
    en: 'Booking is paused until you pay the overdue {{overdue}}.',
    zh: '下单已暂停，付清逾期运费 {{overdue}} 后即可恢复。',
  },
  price_changed: {
    en: 'The price has changed to {{total}}. Check it and submit again.',
    zh: '价格已变为 {{total}}，请确认后重新提交。',
  },
  duplicate_order: { en: 'This load is already booked.', zh: '这票货已经下过单。' },
  raise_too_large: { en: 'A raise cannot be more than the freight.', zh: '单次加价不能超过运费。' },
  change_pending: {
    en: 'Another change to this order is waiting. Answer or withdraw it first.',
    zh: '本单还有一项变更待处理，请先答复或撤回。',
  },
  nothing_changed: {
    en: 'The order already has this address. For a new name or phone, use Edit contact.',
    zh: '地址与运单现有地址相同。如只需更换姓名或电话，请使用“修改联系人”。',
  },
  too_many_changes: {
    en: 'This order has reached its limit of changes.',
    zh: '本单的变更次数已达上限。',
  },
  offer_closed: { en: 'This offer has closed.', zh: '该报价已失效。' },
  order_not_invoiceable: {
    en: 'One of these orders can no longer be invoiced.',
    zh: '所选运单中有不可开票的运单。',
  },
} satisfies Record<
  ErrorCode | 'network' | 'unknownOutcome' | 'orderLimitReached',
  Record<Language, string>
>);

/** Returns a function that describes any error in the user's language. */
export function useErrorText(): (error: unknown) => string {
  const t = useErrorStrings();
  const describePermission = usePermissionText();
  const { formatDateTime, formatDuration } = useFormat();

  return (error) => {
    if (error instanceof UnknownOutcomeError) return t('unknownOutcome');
    if (!(error instanceof ApiError))
      return t(error instanceof NetworkError ? 'network' : 'internal');

    const {
      retryAfterSeconds = 0,
      totalFen = 0,
      maxOpenOrders,
      isPathInvalid,
      permission,
      earliestArrivalAt,
    } = error.details;
    if (permission) return describePermission(permission);
    if (isPathInvalid) return t('not_found');
    if (maxOpenOrders) return t('orderLimitReached', { limit: formatNumber(maxOpenOrders) });

    return t([error.code, 'internal'], {
      wait: formatDuration(retryAfterSeconds),
      total: formatYuan(totalFen),
      earliestArrival: earliestArrivalAt ? formatDateTime(earliestArrivalAt) : '',
      overdue: formatYuan(error.details.overdueFen ?? 0),
      maxDeclaredValue: formatYuan(error.details.maxDeclaredValueFen ?? 0),
      maxVolume: formatNumber(error.details.maxVolumeM3 ?? 0),
    });
  };
}
