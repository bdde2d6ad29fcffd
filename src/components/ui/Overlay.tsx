import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { usePressHandler } from '../../hooks/usePressHandler';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  justify: 'center' | 'flex-end';
  /** Covers the parent view instead of presenting a native modal. */
  isInline?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer that closes on a backdrop press and on the system's back action. */
export function Overlay({ label, justify, isInline, onClose, children }: OverlayProps) {
  const { colors } = useTheme();
  const handleBackdropPress = usePressHandler(onClose);
  useEffect(() => {
    if (isInline) Keyboard.dismiss();
  }, [isInline]);
  const layer = (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.backdrop }]}
    >
      <View style={[styles.fill, { justifyContent: justify }]} onAccessibilityEscape={onClose}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
  if (isInline)
    return (
      <View aria-modal style={StyleSheet.absoluteFill}>
        {layer}
      </View>
    );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
