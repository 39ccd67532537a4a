export const shareImageLabel = 'Download the QR image';

export const sharedImageSize = { width: 1200, height: 1200 };

export async function shareImage(name: string, base64Png: string): Promise<void> {
  Object.assign(document.createElement('a'), { download: name, href: `data:image/png;base64,${base64Png}` }).click();
}
