import { defineStrings } from '../../i18n/define-strings';

export const useAddressStrings = defineStrings({
  search: { en: 'City or market', zh: '城市或市场' },
  searchHint: { en: 'Chinese, pinyin or English', zh: '可输入中文、拼音或英文' },
  noResults: {
    en: 'Nothing found. Try the name of the city.',
    zh: '未找到结果，请试试输入城市名。',
  },
  noMarkets: {
    en: 'No listed market matches. A dedicated vehicle goes to any address.',
    zh: '名录中没有匹配的市场。冷链专车可到任意地址。',
  },
  suggestionsFailed: {
    en: 'Street search is unavailable. Choose a city and type the address.',
    zh: '地点搜索暂不可用，请选择城市后手动填写地址。',
  },
  regions: { en: 'Cities and districts', zh: '城市和区县' },
  places: { en: 'Places', zh: '地点' },
  marketDirectory: { en: 'Market directory', zh: '市场名录' },
  marketRequired: {
    en: 'The market line runs between listed markets. Choose one below.',
    zh: '市场专线的两端须为名录中的市场，请在下方选择。',
  },
  changePlace: { en: 'Change', zh: '更改' },
  placeRequired: { en: 'Choose a place from the list', zh: '请从列表中选择地点' },
  district: { en: 'District', zh: '区县' },

  text: { en: 'Street address', zh: '详细地址' },
  textInvalid: {
    en: 'Enter the street address, in 200 characters or fewer',
    zh: '请填写详细地址（200 字以内）',
  },
  textOutsideMarket: {
    en: 'The market line stops only inside a market. A dedicated vehicle goes to any address.',
    zh: '市场专线只在市场内装卸。冷链专车可到任意地址。',
  },
  contactName: { en: 'Contact name', zh: '联系人' },
  contactNameInvalid: {
    en: 'Enter a contact name, in 40 characters or fewer',
    zh: '请填写联系人（40 字以内）',
  },
  contactPhone: { en: 'Contact phone', zh: '联系电话' },
  contactPhoneInvalid: { en: 'Enter an 11-digit phone number', zh: '请输入 11 位电话号码' },
  contactPhoneHint: { en: 'Put an extension after - or #', zh: '如有分机号，请用 - 或 # 隔开' },
  mainPhoneRequired: {
    en: 'The number is kept under Other phones. Add one of 11 digits too, such as your own.',
    zh: '该号码已记入备用电话。请再填一个 11 位联系电话，可填您本人的。',
  },
  otherPhones: { en: 'Other phones (optional)', zh: '备用电话（选填）' },
  otherPhonesInvalid: { en: 'Use 100 characters or fewer', zh: '备用电话请控制在 100 字以内' },
  label: { en: 'Label (optional)', zh: '标签（选填）' },
  labelInvalid: { en: 'Use 20 characters or fewer', zh: '标签请控制在 20 字以内' },
  listSeparator: { en: ', ', zh: '、' },

  addressBook: { en: 'Address book', zh: '地址簿' },
  savedAddresses: { en: 'Saved addresses', zh: '常用地址' },
  saveToBook: { en: 'Add to address book', zh: '存入地址簿' },
  addAddress: { en: 'Add address', zh: '新增地址' },
  editAddress: { en: 'Edit address', zh: '编辑地址' },
});

export const useMarketKinds = defineStrings({
  produce: { en: 'Produce market', zh: '农产品批发市场' },
  aquatic_frozen: { en: 'Seafood and frozen market', zh: '水产冻品市场' },
  meat_frozen: { en: 'Meat and frozen market', zh: '肉类冻品市场' },
  growing_belt: { en: 'Growing belt', zh: '果蔬产业带' },
});
