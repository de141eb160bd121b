import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { CallContactButton } from '../src/features/addresses/contact';

test.each([
  [undefined, 'tel:18400000031'],
  ['5276', 'tel:18400000031,5276'],
])('calling a contact with the extension %s opens %s', (contactExtension, url) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const contact = { contactName: '何小满', contactPhone: '18400000031', contactExtension };
  render(<CallContactButton contact={contact} />);

  fireEvent.press(screen.getByRole('button', { name: /何小满/ }));

  expect(openURL).toHaveBeenLastCalledWith(url);
});
