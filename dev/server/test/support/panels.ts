/** Presses the first button of `panel` that has `label`. */
export async function pressButton(panel, label) {
  const buttons = (await panel.listRows()).flatMap((row) => row.buttons ?? []);
  const { action, body } = buttons.find((button) => button.label === label);
  await panel.actions[action](body);
}
