const SKIP_MINUTES_BY_LABEL = {
  '5 minutes': 5,
  '11 minutes': 11,
  '16 minutes': 16,
  '2 hours': 120,
};
const CONTROL_LABELS = {
  isHeld: 'Hold',
  isWarm: 'Warm',
  isFrontSilent: 'Silence front sensor',
  isRearSilent: 'Silence rear sensor',
};

function createButton(label, action, body, isPressed) {
  const button = document.createElement('button');
  button.textContent = label;
  button.value = JSON.stringify(body);
  if (isPressed !== undefined) button.ariaPressed = String(isPressed);

  button.onclick = async () => {
    const headers = { 'content-type': 'application/json' };
    await fetch(`/dev/${action}`, { method: 'POST', headers, body: button.value });
    await renderState();
  };
  return button;
}

function createRow(text, buttons = []) {
  const row = document.createElement('li');
  row.append(Object.assign(document.createElement('span'), { textContent: text }), ...buttons);
  return row;
}

/** An unchanged list keeps its elements, so that a click in progress is not lost. */
function renderList(id, rows) {
  const list = document.getElementById(id);
  if (list.innerHTML !== rows.map((row) => row.outerHTML).join('')) list.replaceChildren(...rows);
}

function createTripRow({ id: orderId, number, status, pickup, stops, controls }) {
  const cities = stops.map(({ address, unloadedAt }) => address.city + (unloadedAt ? ' ✓' : ''));

  return createRow(`${number} · ${[pickup.city, ...cities].join(' → ')} · ${status}`, [
    createButton('Advance', 'advance-trip', { orderId }),
    ...Object.entries(CONTROL_LABELS).map(([name, label]) =>
      createButton(
        label,
        'trip-controls',
        { orderId, controls: { [name]: !controls[name] } },
        !!controls[name],
      ),
    ),
  ]);
}

function createPaymentRow({ providerRef, amountFen }) {
  return createRow(`¥${(amountFen / 100).toFixed(2)}`, [
    createButton('Approve', 'payments', { providerRef, isApproved: true }),
    createButton('Decline', 'payments', { providerRef, isApproved: false }),
  ]);
}

function createSmsRow({ phone, template, params }) {
  return createRow(`${phone} · ${template} · ${Object.values(params).join(' · ')}`);
}

async function renderState() {
  const { chinaTime, sms, trips, payments, isAcceptingOffers, isRejectingInvoices } = await (
    await fetch('/dev/state')
  ).json();
  const skipButtons = Object.entries(SKIP_MINUTES_BY_LABEL).map(([label, minutes]) =>
    createButton(`Skip ${label}`, 'skip-time', { minutes }),
  );
  const acceptButton = createButton(
    'Accept offers',
    'accept-offers',
    { isAcceptingOffers: !isAcceptingOffers },
    isAcceptingOffers,
  );
  const rejectButton = createButton(
    'Reject invoices',
    'reject-invoices',
    { isRejectingInvoices: !isRejectingInvoices },
    isRejectingInvoices,
  );

  document.getElementById('time').textContent = chinaTime;
  renderList('sms', sms.map(createSmsRow));
  renderList('clock', [createRow('', skipButtons)]);
  renderList('trips', [createRow('', [acceptButton]), ...trips.map(createTripRow)]);
  renderList('payments', payments.map(createPaymentRow));
  renderList('invoices', [createRow('', [rejectButton])]);
}

setInterval(renderState, 1000);
await renderState();
