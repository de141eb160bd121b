/** A route's subject is the order, invoice, address or tracking link that its screen acts on. */
import { getActionFromState, StackActions, type NavigationAction } from '@react-navigation/native';

/** `orderId`, `invoiceId` and the like, or a tracking link's `token`. */
const SUBJECT_PARAM_PATTERN = /Id$|^token$/;

export function findSubjectId(params: object = {}): string | undefined {
  const entry = Object.entries(params).find(([name]) => SUBJECT_PARAM_PATTERN.test(name));
  return entry && String(entry[1]);
}

/** Pushes a link that has a subject. The default action reuses a current screen of the same name. */
export const getLinkAction: typeof getActionFromState = (state, config) => {
  const route = state.routes.at(-1);
  if (!route || findSubjectId(route.params) === undefined) return getActionFromState(state, config);

  // Linking dispatches any action, although its type lists no stack actions.
  const action: NavigationAction = StackActions.push(route.name, route.params);
  return action as ReturnType<typeof getActionFromState>;
};
