import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

type Role = 'button' | 'link' | 'tab' | 'radio' | 'checkbox';

/** Presses a control. Of several with one name it takes the last, which is the one in an open sheet. */
export async function pressControl(name: string | RegExp, role: Role = 'button') {
  // Every control has a label, and finding by that is far quicker than by role and name.
  const control = await waitFor(() => {
    const match = screen.queryAllByLabelText(name).findLast(({ props }) => props.role === role);
    if (!match) throw new Error(`No ${role} is labelled ${name}`);
    return match;
  });
  await fireEventAsync.press(control);
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name: string, isOn: boolean) {
  await fireEventAsync(await screen.findByRole('switch', { name }), 'valueChange', isOn);
}

/** `blendName` is the house and the name, such as "Peterson Nightcap". */
export async function pickBlend(blendName: string) {
  await enterText('Search for a blend', blendName);
  await pressControl(blendName);
}

/** From the Journal tab to the stamped page. */
export async function writePage(blendName: string, rating = 4) {
  await pressControl('New Page');
  await pickBlend(blendName);
  await pressControl(`${rating} of 5`, 'radio');
  await pressControl('Save');
  await screen.findByLabelText(/^Stamp /);
}
