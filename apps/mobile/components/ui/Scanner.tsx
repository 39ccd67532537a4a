import { Camera, CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, corners, space } from '@/constants/tokens';
import { prepareQrDecoder } from '@/lib/device/qrDecoder';
import { IconButton } from './Button';

export interface ScannerProps {
  /** Returns whether the text was taken, after which nothing more is read. */
  onRead(text: string): boolean;
  onFailure(): void;
}

export async function askForCamera(): Promise<'granted' | 'denied' | 'missing'> {
  if (!(await prepareQrDecoder())) return 'missing';
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Only `ScanButton` imports this, and only on demand: the camera and its decoder are heavy. */
export function Scanner({ onRead, onFailure }: ScannerProps) {
  const taken = useRef(false);
  const [torch, setTorch] = useState(false);
  return (
    <View style={styles.window}>
      <CameraView
        testID="camera"
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => {
          if (!taken.current) taken.current = onRead(data);
        }}
        onMountError={onFailure}
      />
      <View style={styles.target} />
      {Platform.OS !== 'web' && (
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          label={torch ? 'Turn the light off' : 'Turn the light on'}
          color={colors.onMain}
          onPress={() => setTorch(!torch)}
          style={styles.torch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    height: 320,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.card,
    backgroundColor: colors.stage,
  },
  target: { width: 208, height: 208, borderWidth: 2, borderRadius: corners.sheet, borderColor: colors.onMain },
  torch: { position: 'absolute', right: space.sm, bottom: space.sm, backgroundColor: colors.scrim },
});
