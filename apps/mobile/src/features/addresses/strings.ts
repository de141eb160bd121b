import { defineStrings } from '../../i18n/define-strings';

export const useAddressStrings = defineStrings({
  search: { en: 'City or market', zh: '城市或市场' },
  searchHint: { en: 'Type Chinese, pinyin or English', zh: '可输入中文、拼音或英文' },
  noResults: {
    en: 'Nothing found. Try the name of the city.',
    zh: '未找到结果，请试试输入城市名。',
  },
  changePlace: { en: 'Change', zh: '更改' },
  placeRequired: { en: 'Choose a place from the list', zh: '请从列表中选择地点' },
  district: { en: 'District', zh: '区县' },
  text: { en: 'Street address', zh: '详细地址' },
  textInvalid: {
    en: 'Enter the street address, in 200 characters or fewer',
    zh: '请填写详细地址（200 字以内）',
  },
  contactName: { en: 'Contact name', zh: '联系人' },
  contactNameInvalid: {
    en: 'Enter a contact name, in 40 characters or fewer',
    zh: '请填写联系人（40 字以内）',
  },
  contactPhone: { en: 'Contact phone', zh: '联系电话' },
  contactPhoneInvalid: { en: 'Enter an 11-digit phone number', zh: '请输入 11 位电话号码' },
});
