import { defineStrings } from '../../i18n/define-strings';

export const useColleagueStrings = defineStrings({
  title: { en: 'Colleagues', zh: '同事协作' },
  introTitle: { en: 'Share this account', zh: '和同事共用账号' },
  introDetail: {
    en: 'Dispatchers book and finance pays, each signed in with their own phone.',
    zh: '调度下单，财务付款，各用自己的手机号登录。',
  },
  memberCount: { en: '{{count}} members', zh: '{{count}} 位成员' },
  members: { en: 'Members', zh: '成员' },
  you: { en: 'You', zh: '我' },
  namedYou: { en: '{{name}} (you)', zh: '{{name}}（我）' },
  unnamed: { en: 'No name yet', zh: '未填写姓名' },
  ownersManage: {
    en: 'Only an owner can invite or change members',
    zh: '仅管理员可邀请或调整成员',
  },

  role: { en: 'Role', zh: '角色' },
  owner: { en: 'Owner', zh: '管理员' },
  dispatcher: { en: 'Dispatcher', zh: '调度' },
  finance: { en: 'Finance', zh: '财务' },
  ownerDetail: {
    en: 'Does everything, and can remove any member',
    zh: '拥有全部权限，可移除任何成员',
  },
  dispatcherDetail: {
    en: 'Books and changes orders, answers alerts, files claims',
    zh: '下单、改单、处理告警、申请理赔',
  },
  financeDetail: {
    en: 'Pays, gets invoices and statements',
    zh: '付款、开票、查看对账单',
  },

  invite: { en: 'Invite a colleague', zh: '邀请同事' },
  sendInvitation: { en: 'Invite', zh: '发出邀请' },
  inviteNote: {
    en: 'Every member sees all orders and their prices. We send no text: ask your colleague to sign in and accept within {{days}} days.',
    zh: '所有成员都能查看全部运单及价格。邀请不发短信，请通知同事在 {{days}} 天内登录并接受。',
  },
  invited: { en: '{{name}} is invited', zh: '已邀请{{name}}' },
  name: { en: 'Name', zh: '姓名' },
  nameInvalid: {
    en: 'Enter a name of up to {{max}} characters',
    zh: '请输入姓名，不超过 {{max}} 个字',
  },
  openInvitations: { en: 'Waiting to accept', zh: '待接受' },
  expiry: { en: 'Valid until {{time}}', zh: '{{time}} 前有效' },
  revoke: { en: 'Revoke invitation', zh: '撤销邀请' },
  revokeMessage: {
    en: '{{name}} ({{phone}}) will no longer be able to join.',
    zh: '{{name}}（{{phone}}）将无法再加入。',
  },

  remove: { en: 'Remove member', zh: '移除成员' },
  removeMessage: {
    en: '{{name}} loses access and alerts at once. The orders stay in this account.',
    zh: '{{name}}将立即无法访问本账号，也不再收到告警。运单仍保留在本账号中。',
  },
  leave: { en: 'Leave this account', zh: '退出该账号' },
  leaveMessage: {
    en: 'You lose the orders and alerts of {{account}} at once, and keep an account of your own. Only an owner can invite you back.',
    zh: '您将立即无法查看“{{account}}”的运单和告警，但仍有自己的账号。如需重新加入，须由管理员邀请。',
  },
  lastOwner: {
    en: 'You are the only owner. To leave or change your role, make a colleague an owner first.',
    zh: '您是唯一的管理员。如需退出或更换角色，请先将一位同事设为管理员。',
  },

  invitation: { en: 'Invitation to join', zh: '加入邀请' },
  invitedBy: { en: 'Invited by', zh: '邀请人' },
  company: { en: 'Company', zh: '公司' },
  acceptNote: {
    en: 'You keep your own account, which they cannot see, and switch between the two. Members see your phone number.',
    zh: '您自己的账号不受影响，对方无法查看，两个账号可随时切换。成员可看到您的手机号。',
  },
  accept: { en: 'Accept', zh: '接受邀请' },
  decline: { en: 'Decline', zh: '拒绝' },
  joined: { en: 'You have joined {{account}}', zh: '已加入“{{account}}”' },
  invitationEnded: { en: 'That invitation was revoked or has expired', zh: '该邀请已撤销或已过期' },

  ownAccount: { en: 'My own account', zh: '我自己的账号' },
  phoneAccount: { en: 'Account {{phone}}', zh: '账号 {{phone}}' },
  switchAccount: { en: 'Switch account', zh: '切换账号' },
  currentAccount: {
    en: 'Switch account: {{account}}, {{role}}',
    zh: '切换账号：{{account}}，{{role}}',
  },
  currentAccountWithUnread: {
    en: 'Switch account: {{account}}, {{role}}. {{unreadCount}} unread in other accounts',
    zh: '切换账号：{{account}}，{{role}}。其他账号有 {{unreadCount}} 条未读',
  },
  unread: { en: '{{unreadCount}} unread', zh: '{{unreadCount}} 条未读' },
  bookingAccount: { en: 'Booking in {{account}}', zh: '下单账号：{{account}}' },
  newRole: {
    en: 'Your role in {{account}} is now: {{role}}',
    zh: '您在“{{account}}”的角色已改为{{role}}',
  },
  membershipEnded: {
    en: 'You are no longer a member of {{account}}',
    zh: '您已不是“{{account}}”的成员',
  },
  membershipEndedDetail: {
    en: 'Its orders, messages and your draft were removed from this device. An owner can invite you back.',
    zh: '本机上该账号的运单、消息和草稿已清除。如需重新加入，请联系管理员。',
  },
  dismiss: { en: 'Got it', zh: '知道了' },
});
