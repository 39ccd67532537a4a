import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, sizes, space } from '@/constants/tokens';
import { AboveKeyboard, FormScroll } from '@/lib/device/keyboard';
import { Modal } from '@/lib/device/modal';
import { IconButton } from './Button';
import { Column, Inline } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetFrame({ title, onClose, footer, children, above }: SheetProps & { above?: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWindowDimensions().width > sizes.column + space.huge;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <AboveKeyboard style={[styles.backdrop, wide && styles.middle, { paddingTop: top }]} inset={bottom}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, wide ? styles.dialog : { paddingBottom: bottom }]}>
          {!wide && <View style={styles.handle} />}
          <Inline style={styles.titleRow}>
            <Text step="section" heading={2} numberOfLines={4} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color={colors.secondary} onPress={onClose} />
          </Inline>
          <FormScroll style={styles.scroll} contentContainerStyle={styles.content}>
            {children}
          </FormScroll>
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </View>
      </AboveKeyboard>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: sizes.column,
    maxHeight: '92%',
    backgroundColor: colors.card,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
  middle: { justifyContent: 'center' },
  dialog: { maxWidth: 520, paddingTop: space.sm, borderRadius: corners.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: corners.round,
    backgroundColor: colors.line,
  },
  titleRow: { paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1, minWidth: 0, paddingVertical: space.sm },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.line },
});
