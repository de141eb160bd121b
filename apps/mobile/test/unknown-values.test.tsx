import { ApiError } from '@coldchain/contract';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'jotai';

import { LiveClient } from '../src/api/live-client';
import { ServicesContext } from '../src/api/services';
import { InvoiceSummary } from '../src/features/invoices/invoice-summary';
import { MessageNotifier } from '../src/features/notifications/message-notifier';
import { useErrorText } from '../src/i18n/error-text';
import { notifications } from '../src/platform/notifications/notifications';

const ALERT = {
  kind: 'door_opened',
  sensorId: null,
  celsius: null,
  since: '2027-01-08T00:00:00.000Z',
};
const ALERT_TEXT = 'This shipment has an alert. Check it now.';
const GENERIC_TEXT = 'Open the order for details.';

beforeEach(() => jest.useFakeTimers());

async function captureNotification(type, details) {
  const showNotification = jest.spyOn(notifications, 'showNotification').mockResolvedValue();
  const message = {
    seq: 1,
    type,
    details,
    orderId: 'id',
    orderNumber: 'CC1',
    muted: false,
    readAt: null,
  };
  const api = {
    getInboxSummary: async () => ({ lastSeq: 0 }),
    listMessagesAfter: async () => [message],
  };

  render(
    <Provider>
      <QueryClientProvider client={new QueryClient()}>
        <ServicesContext value={{ api, liveClient: new LiveClient('') }}>
          <NavigationContainer>
            <MessageNotifier />
          </NavigationContainer>
        </ServicesContext>
      </QueryClientProvider>
    </Provider>,
  );
  await waitFor(() => expect(showNotification).toHaveBeenCalled());
  return showNotification.mock.lastCall[0];
}

test.each([
  ['alert kind', 'temperature_alert', { alert: ALERT }, ALERT_TEXT, true],
  ['message type with an alert', 'door_alert', { alert: ALERT }, ALERT_TEXT, true],
  ['message type', 'rerouted', {}, GENERIC_TEXT, false],
  [
    'match notice',
    'unmatched',
    { matchNotice: 'road_closed' },
    'This order needs your attention',
    false,
  ],
  [
    'refund reason',
    'refunded',
    { refund: { reason: 'goodwill', amountFen: 100 } },
    GENERIC_TEXT,
    false,
  ],
])('an unknown %s notifies with generic text', async (_name, type, details, text, isUrgent) => {
  expect(await captureNotification(type, details)).toMatchObject({
    body: expect.stringContaining(text),
    isUrgent,
  });
});

test('an unknown error code shows as a generic error', () => {
  const describeError = renderHook(useErrorText).result.current;

  expect(describeError(new ApiError('credit_exceeded', ''))).toBe(
    'Something went wrong. Please try again.',
  );
});

test('an unknown invoice state shows as generic text', () => {
  render(<InvoiceSummary invoice={{ state: 'future_state', amountFen: 100 }} />);

  expect(screen.getByText('Status updated')).toBeOnTheScreen();
});
