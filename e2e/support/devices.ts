/** Context options for a phone-sized browser, signed in as `client` if one is given. */
export function phoneOptions(url, client) {
  const session = client && {
    name: 'staff.session',
    value: JSON.stringify({ token: client.token, user: client.user }),
  };
  return {
    baseURL: url,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: session && { cookies: [], origins: [{ origin: url, localStorage: [session] }] },
  };
}

/** Text on the screen that is showing; screens under it in the stack stay in the page. */
export const shown = (page, text, options) => page.getByText(text, options).filter({ visible: true });

export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export const press = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: typeof name === 'string' }).click();

/** Presses a button that opens the picker, and gives it these JPEG buffers. */
export async function choosePhotos(page, name, buffers) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, name)]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
