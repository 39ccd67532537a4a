export async function savePhoto(uri: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: 'photo.jpg' }).click();
}
