/** Finds controls as a screen reader does: by role and label, and in the top sheet if one is open. */
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Modal, RefreshControl } from 'react-native';

function getTopLayer() {
  const sheet = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  return sheet ? within(sheet) : screen;
}

export function findControl(role, name, state = {}) {
  return waitFor(() => getTopLayer().getByRole(role, { name, ...state }));
}

export const findHeading = (name) => findControl('heading', name);

/** Returns the first element that contains `text`. */
export const findText = async (text) => (await screen.findAllByText(text, { exact: false }))[0];

/** Waits until the control is enabled. */
export async function pressControl(role, name) {
  await userEvent.press(await findControl(role, name, { disabled: false }));
}

export const pressButton = (name) => pressControl('button', name);

export async function fillField(label, text) {
  await userEvent.paste(await waitFor(() => getTopLayer().getByLabelText(label)), text);
}

/** A `RefreshControl` has no role or label, and the last one belongs to the top screen. */
export function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
}
