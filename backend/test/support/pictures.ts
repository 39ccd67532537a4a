import sharp from 'sharp';

/** A plain image to shape further: `await picture().png().toBuffer()`. */
export const picture = (width = 640, height = 480, background = 'steelblue') =>
  sharp({ create: { width, height, channels: 3, background } });

export const jpeg = (width, height, background) => picture(width, height, background).jpeg().toBuffer();
