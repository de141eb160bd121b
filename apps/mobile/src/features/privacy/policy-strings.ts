import { defineStrings } from '../../i18n/define-strings';

export const POLICY_SECTIONS = [
  'collected',
  'permissions',
  'shared',
  'stored',
  'rights',
  'retained',
] as const;

export const usePolicyStrings = defineStrings({
  collected: { en: 'What we collect, and why', zh: '我们收集的信息及用途' },
  collectedText: {
    en: 'Your phone number, to sign you in and send alerts, and a second alert contact’s number if you add one.\n\nThe company name, addresses, contacts, goods and invoice details that you enter, to price, carry and invoice your orders. Enter another person’s details only with their permission.\n\nYour orders, payments, receipts and temperature records, and who was told of each alert, to show them to you and keep accounts.\n\nThe text, photos and bank account of a claim, to review and pay it. A photo’s location data is removed before it is stored.\n\nThe model and system of each device that you sign in on, and when it was last active, to list your devices to you.\n\nYour IP address and a log of requests, to limit abuse and find faults.',
    zh: '手机号，用于登录和发送告警；如您添加第二联系人，还包括其手机号。\n\n您填写的公司名称、地址、联系人、货物和开票信息，用于报价、运输和开具发票。填写他人信息前，请先取得对方同意。\n\n您的运单、支付记录、电子回单、温度记录和告警通知记录，用于向您展示及财务记账。\n\n理赔的说明、照片和收款账户，用于审核和支付赔款。照片中的位置信息会在保存前删除。\n\n登录设备的型号、系统及最近使用时间，用于向您展示登录设备。\n\nIP 地址和请求日志，用于防止滥用和排查故障。',
  },
  permissions: { en: 'Permissions', zh: '系统权限' },
  permissionsText: {
    en: 'Location: read once each time you ask to use it as the pickup address, and never in the background.\n\nNotifications: for temperature alerts and order updates.\n\nCamera: only when you take a photo for a claim. From your library, the app gets only the photos that you choose.\n\nYou can refuse any of these, or turn it off in the system settings, and still book.\n\nThe clipboard is read only when you ask to paste an address or the rows of a sheet.',
    zh: '位置：仅在您主动使用当前位置填写装货地址时获取一次，不会在后台获取。\n\n通知：用于温度告警和运单动态。\n\n相机：仅在您为理赔拍照时使用。从相册选择时，只会获取您选中的照片。\n\n您可以拒绝授权或在系统设置中关闭，不影响下单。\n\n仅在您主动粘贴地址或表格内容时读取剪贴板。',
  },
  shared: { en: 'Who receives it', zh: '信息的接收方' },
  sharedText: {
    en: 'Carriers that are offered an order see its route and goods. The one that accepts gets its addresses and contacts.\n\nAlibaba Cloud sends our text messages and any alert calls, and gets the phone number and the message.\n\nAlipay or WeChat Pay, whichever you pay with, gets a payment reference and the amount. WeChat Pay also gets your IP address.\n\nThe tax authority gets an invoice’s details, routes and goods. If we email an invoice, our mail provider gets it and the address.\n\nBaidu Maps gets searched places and coordinates. Its map script runs on your device, so Baidu also sees your IP address and browser details when a map is shown.\n\nMembers of an account that you share see its orders, and your name and phone number. Someone whom you invite sees your name, number and company name.\n\nAnyone with a tracking link that you share can follow that delivery.\n\nWe add no advertising or analytics.',
    zh: '收到派单的承运方可看到线路和货物信息，接单的承运方会获得该运单的地址和联系人。\n\n阿里云负责发送短信及拨打告警电话（如有），会获得手机号和通知内容。\n\n您选用的支付宝或微信支付负责处理支付，会获得支付单号和金额；微信支付还会获得您的 IP 地址。\n\n税务机关会获得开票信息及对应的线路和货物。如通过邮件发送发票，邮件服务商会获得邮箱地址和发票内容。\n\n百度地图会获得搜索的地点和坐标。其地图脚本在您的设备上运行，因此显示地图时还会获得您的 IP 地址和浏览器信息。\n\n共用账号的成员可查看该账号的运单，以及您的姓名和手机号。您邀请的人可看到您的姓名、手机号和公司名称。\n\n持有您所分享链接的人可查看对应的配送进度。\n\n我们未加入广告或统计分析。',
  },
  stored: { en: 'What stays on your device', zh: '保存在设备上的信息' },
  storedText: {
    en: 'Your sign-in, your draft order and a copy of recent orders, so that the app works offline. Signing out removes them.',
    zh: '登录状态、运单草稿和近期运单的副本，以便离线使用。退出登录后即被清除。',
  },
  rights: { en: 'Your choices', zh: '您的权利' },
  rightsText: {
    en: 'In Me you can see, correct and delete your addresses, contacts and invoice titles, and withdraw your consent. For a copy of your data, a question or a complaint, contact the operator above.',
    zh: '您可在“我的”中查看、更正和删除地址、联系人及发票抬头，也可撤回同意。如需获取个人信息副本、咨询或投诉，请联系上方的运营方。',
  },
  retained: { en: 'How long we keep it', zh: '保存期限与注销账号' },
  retainedText: {
    en: 'We keep your data while you have an account, but may delete a message that you have read once it is 180 days old. You can delete the account in Me once no order or claim is open or unpaid. That erases your phone number, addresses, contacts, invoice titles and messages, and the text, photos and bank account of each claim. The number stays in our text message and call limits for three more days, and a one-way code of it prevents a second welcome gift and keeps a suspension in force. Orders, payments, the amounts of claims, invoices, signed receipts and temperature records are kept for accounting and food safety. Earlier backups are not changed.',
    zh: '账号存续期间，我们会保存您的信息，但超过 180 天的已读消息可能被删除。没有进行中或未支付的运单、也没有未完成的理赔时，可在“我的”中注销账号。注销后将删除您的手机号、地址、联系人、发票抬头和消息，以及理赔的说明、照片和收款账户。手机号会在短信和电话限额记录中再保留三天，其不可逆摘要用于防止重复领取新人礼包及规避账号限制。运单、支付记录、理赔金额、发票、电子回单和温度记录因财务及食品安全需要予以保留。此前的备份不会更改。',
  },
});
