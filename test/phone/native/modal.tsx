import { createElement, useEffect, useEffectEvent } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** A Modal that, like the native one, calls `onDismiss` only on iOS and only while it is mounted. */
export default function Modal({ visible = true, onDismiss, children }: ModalProps) {
  const emitDismiss = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') emitDismiss();
  }, [visible]);
  return visible ? createElement('Modal', null, children) : null;
}
