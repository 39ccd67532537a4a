import { lazy, Suspense } from 'react';
import { View } from 'react-native';
import { patientImport } from '@/lib/device/patientImport';
import { Text } from './Text';

const Drawing = lazy(() => patientImport(() => import('./QrSquares')));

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
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Suspense
        fallback={
          <Text tone="secondary" center>
            This QR code needs signal the first time.
          </Text>
        }
      >
        <Drawing value={value} size={size} getRef={onDrawn} />
      </Suspense>
    </View>
  );
}
