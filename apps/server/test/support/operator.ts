export const OPERATOR = {
  name: '示例运营方',
  phone: '400-000-0000',
  email: 'privacy@freight.example',
  address: '示例市示例路1号',
  icpFilingNumber: '京ICP备00000000号-1A',
};
