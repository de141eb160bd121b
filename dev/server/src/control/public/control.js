const listsByTitle = new Map();

function createElement(tagName, ...children) {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}

function createButton({ label, action, body, isPressed }) {
  const button = createElement('button', label);
  button.value = JSON.stringify(body);
  if (isPressed !== undefined) button.ariaPressed = String(isPressed);

  button.onclick = async () => {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(`/dev/${action}`, { method: 'POST', headers, body: button.value });
    document.querySelector('output').textContent = response.ok ? '' : await response.text();
    await renderPanels();
  };
  return button;
}

function createRow({ text = '', buttons = [] }) {
  return createElement('li', createElement('span', text), ...buttons.map(createButton));
}

function addSection({ title, hint }) {
  const list = createElement('ul');
  const hints = hint ? [createElement('p', hint)] : [];
  document.body.append(createElement('section', createElement('h2', title), ...hints, list));
  listsByTitle.set(title, list);
}

/** An unchanged row keeps its elements, so that a click in progress is not lost. */
function renderPanel(panel) {
  if (!listsByTitle.has(panel.title)) addSection(panel);

  const list = listsByTitle.get(panel.title);
  const rows = panel.rows.map(createRow);
  rows.forEach((row, index) => {
    const shownRow = list.children[index];
    if (!shownRow) list.append(row);
    else if (!shownRow.isEqualNode(row)) shownRow.replaceWith(row);
  });
  while (list.children.length > rows.length) list.lastElementChild.remove();
}

async function renderPanels() {
  const panels = await (await fetch('/dev/panels')).json();
  panels.forEach(renderPanel);
}

setInterval(renderPanels, 1000);
await renderPanels();
