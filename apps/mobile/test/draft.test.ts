import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'jotai';

import { useDraft, useUpdateDraft } from '../src/features/booking/draft';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

function renderUnfocusedStep() {
  useIsFocused.mockReturnValue(false);
  const useStep = jest.fn(() => ({ draft: useDraft(), updateDraft: useUpdateDraft() }));
  return { useStep, ...renderHook(useStep, { wrapper: Provider }) };
}

test('an edit does not render an unfocused step', () => {
  const { useStep, result } = renderUnfocusedStep();

  act(() => result.current.updateDraft({ weightKg: '800' }));

  expect(useStep).toHaveBeenCalledTimes(1);
});

test('a step that regains focus has the current draft', () => {
  const { result, rerender } = renderUnfocusedStep();
  act(() => result.current.updateDraft({ weightKg: '800' }));

  useIsFocused.mockReturnValue(true);
  rerender();

  expect(result.current.draft.weightKg).toBe('800');
});
