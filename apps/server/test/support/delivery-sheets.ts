/** A wholesaler's list of a day's deliveries. It lacks the pickup, the service and the time. */
import times from 'lodash/times';
import writeExcelFile from 'write-excel-file/node';

const REGIONS = ['浙江省杭州市余杭区', '江苏省南京市江宁区', '江苏省苏州市吴中区'];

/** `overrides` holds cells by the sheet's row number. The headings are in row 1. */
export function buildDeliveryRows(orderCount, overrides = {}) {
  const records = times(orderCount, (index) => ({
    订单号: `PO-${1001 + index}`,
    收货地址: `${REGIONS[index % REGIONS.length]}物流大道${index + 1}号`,
    收货人: '仓库值班',
    收货电话: '13900000000',
    品名: '冷冻虾仁',
    温度: '-18℃',
    重量: '6吨',
    件数: 300,
    ...overrides[index + 2],
  }));
  return [Object.keys(records[0]), ...records.map(Object.values)];
}

export function buildDeliveryWorkbook(orderCount, overrides) {
  return writeExcelFile(buildDeliveryRows(orderCount, overrides)).toBuffer();
}
