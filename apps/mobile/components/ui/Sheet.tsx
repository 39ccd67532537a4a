import { Overlays } from './Overlays';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet for a short form. Render it only while it is open. */
export function Sheet(props: SheetProps) {
  return <SheetFrame {...props} above={<Overlays />} />;
}
