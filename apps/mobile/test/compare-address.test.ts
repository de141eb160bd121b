import { getCenterPlace } from '@coldchain/domain';

import { findAddressReplacement } from '../src/features/addresses/compare-address';

const ADDRESS = {
  ...getCenterPlace('110100'),
  text: '菜仓路21号',
  contactName: '仓库值班',
  contactPhone: '13800000021',
};
const EDITED = { ...ADDRESS, text: '鲜运路7号', contactPhone: '13900000001' };

test('an entry is the correction of its previous version, whatever has changed', () => {
  const entry = {
    ...EDITED,
    ...getCenterPlace('310100'),
    contactName: '收货处',
    previousVersions: [ADDRESS],
  };

  expect(findAddressReplacement(ADDRESS, [EDITED, entry])).toEqual({ kind: 'corrected', entry });
});

test('an entry that only got a pin is a correction', () => {
  const entry = { ...ADDRESS, approximate: false, previousVersions: [ADDRESS] };

  expect(findAddressReplacement(ADDRESS, [entry])).toEqual({ kind: 'corrected', entry });
});

test('an edit without a recorded version is offered as similar', () => {
  expect(findAddressReplacement(ADDRESS, [EDITED])).toEqual({ kind: 'similar', entry: EDITED });
});

test.each([
  ['still has the address', [ADDRESS, { ...EDITED, previousVersions: [ADDRESS] }]],
  ['has two similar entries', [EDITED, { ...EDITED, text: '鲜运路9号' }]],
  ['has the contact in another city', [{ ...ADDRESS, ...getCenterPlace('310100') }]],
])('nothing is offered if the book %s', (_, addressBook) => {
  expect(findAddressReplacement(ADDRESS, addressBook)).toBeUndefined();
});
