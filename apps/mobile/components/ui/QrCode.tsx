import { lazy, Suspense } from 'react';
import { View } from 'react-native';

const Drawing = lazy(() => import('react-native-qrcode-svg'));

/** Renders the drawn code as a base64 PNG. */
export interface QrDrawing {
  toDataURL(done: (base64: string) => void, size?: { width: number; height: number }): void;
}

interface Props {
  value: string;
  /** With the white margin that scanners need. */
  size: number;
  label: string;
  onDrawn?(drawing: QrDrawing | null): void;
}

export function QrCode({ value, size, label, onDrawn }: Props) {
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Suspense>
        <Drawing value={value} size={size} quietZone={size / 12} getRef={onDrawn} />
      </Suspense>
    </View>
  );
}
