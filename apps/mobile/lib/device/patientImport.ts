const REST_MS = 2000;

const isGone = (url: string) =>
  fetch(url, { method: 'HEAD' }).then(
    ({ status }) => status === 404,
    () => false,
  );

/**
 * Loads a part of the app that the browser may not have stored yet. With no signal it waits:
 * a failure would take the door code off the screen, and a reload could not bring it back.
 */
export async function patientImport<Module>(load: () => Promise<Module>): Promise<Module> {
  try {
    return await load();
  } catch (error) {
    // Expo names the script that did not come. One that a new release has replaced never will.
    const { request } = error as { request?: string };
    if (!request || (await isGone(request))) throw error;
    await new Promise((resolve) => setTimeout(resolve, REST_MS));
    return patientImport(load);
  }
}
