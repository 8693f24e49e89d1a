import { useEffect, useRef } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Unlike React Native's own mock, this emits `onDismiss` on iOS, as the native modal does. */
export function MockModal({ visible = true, onDismiss, ...modalProps }: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  });

  return visible ? <View {...modalProps} /> : null;
}
