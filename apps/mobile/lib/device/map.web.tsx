import type { MapProps } from './map';

/** A map in a browser would need another host's tiles. Screens offer coordinates and a link to a maps app instead. */
export const hasMap = (): boolean => false;

export const PinMap = (_props: MapProps) => null;
