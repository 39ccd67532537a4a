import type { openUrl as native } from './openUrl';

export const openUrl: typeof native = async (url) => {
  const tab = window.open(typeof url === 'string' ? url : '', '_blank');
  if (!tab) throw new Error('The browser blocked the new tab. Allow pop-ups for this site, then try again.');
  tab.opener = null;
  if (typeof url === 'string') return;
  try {
    tab.location.href = await url;
  } catch (error) {
    tab.close();
    throw error;
  }
};
