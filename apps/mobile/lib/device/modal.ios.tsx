import { useIsFocused } from 'expo-router';
import { createContext, useCallback, useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, Modal as NativeModal, StyleSheet, View, type ModalProps } from 'react-native';
import { useSystemScreens } from './systemScreen';

// iOS refuses to present or dismiss a modal while another is leaving, and React Native does not try again.
// An unmounted modal reports nothing, so modals leave with no animation and the next step waits a moment.
const LEAVING_MS = 120;

let leaving: Promise<void> | undefined;

function noteLeaving() {
  const mine: Promise<void> = new Promise<void>((resolve) => setTimeout(resolve, LEAVING_MS)).then(() => {
    if (leaving === mine) leaving = undefined;
  });
  leaving = mine;
}

export async function modalGone(): Promise<void> {
  noteLeaving();
  while (leaving) await leaving;
}

/** Draws `content` over the presented modal, or with none takes it away. */
type SetLayer = (id: string, content?: ReactNode) => void;

const LayerContext = createContext<SetLayer | undefined>(undefined);

function Presented({ children, ...props }: ModalProps) {
  const [visible, setVisible] = useState(false);
  const [layers, setLayers] = useState(new Map<string, ReactNode>());
  const setLayer: SetLayer = useCallback((id, content) => {
    setLayers((before) => {
      const next = new Map(before).set(id, content);
      if (!content) next.delete(id);
      return next;
    });
  }, []);

  useLayoutEffect(() => noteLeaving, []);
  useEffect(() => {
    if (leaving) void modalGone().then(() => setVisible(true));
    // Whether another modal left in this render is known only after it.
    // eslint-disable-next-line react-hooks/set-state-in-effect
    else setVisible(true);
  }, []);

  return (
    <NativeModal animationType="none" visible={visible} {...props}>
      <LayerContext value={setLayer}>
        {children}
        {[...layers].map(([id, content], index) => (
          <View key={id} aria-modal={index === layers.size - 1} style={StyleSheet.absoluteFill}>
            {content}
          </View>
        ))}
      </LayerContext>
    </NativeModal>
  );
}

function Layer({ setLayer, children }: { setLayer: SetLayer; children: ReactNode }) {
  const id = useId();
  useLayoutEffect(() => setLayer(id, children), [setLayer, id, children]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayer(id);
  }, [setLayer, id]);
  return null;
}

/**
 * When two presented modals close together, as when their record is deleted, iOS keeps the lower one and the app
 * freezes. So a modal inside another is only drawn over it, and sees the contexts of that outer one.
 */
export function Modal(props: ModalProps) {
  const setLayer = useContext(LayerContext);
  const focused = useIsFocused();
  // Closing under the camera would close the camera instead, and freeze the app as well.
  const covered = useSystemScreens() > 0;
  const [shown, setShown] = useState(focused);
  if (shown !== focused && !covered) setShown(focused);
  if (!shown) return null;
  return setLayer ? <Layer setLayer={setLayer}>{props.children}</Layer> : <Presented {...props} />;
}
