import { space } from '@spinehound/tokens';
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useIsKeyboardVisible } from '../../responsive/useIsKeyboardVisible';
import { ToastMessage } from './ToastMessage';
import { useToastOffset } from './toastOffset';
import { useToastQueue } from './toastQueue';

const TAB_BAR_OFFSET = 76;

const useMountedStacks = create<{ ids: string[] }>(() => ({ ids: [] }));

/** A modal covers the root view, so each sheet mounts a stack and only the newest one draws. */
function useIsTopStack(): boolean {
  const stackId = useId();
  useEffect(() => {
    useMountedStacks.setState(({ ids }) => ({ ids: [...ids, stackId] }));
    return () => {
      useMountedStacks.setState(({ ids }) => ({ ids: ids.filter((id) => id !== stackId) }));
    };
  }, [stackId]);
  return useMountedStacks(({ ids }) => ids.at(-1) === stackId);
}

/** Toasts sit above the tab bar, within thumb reach, unless a sheet or keyboard is there. */
export function ToastStack({ isOverSheet }: { isOverSheet?: boolean }) {
  const toasts = useToastQueue((state) => state.toasts);
  const isTopStack = useIsTopStack();
  const insets = useSafeAreaInsets();
  const footerHeight = useToastOffset();
  const edge = useIsKeyboardVisible() || isOverSheet ? 'top' : 'bottom';
  const margin = edge === 'top' ? space.md : TAB_BAR_OFFSET + footerHeight;
  return (
    <View role="log" style={[styles.stack, { [edge]: insets[edge] + margin }]}>
      {isTopStack && toasts.map((toast) => <ToastMessage key={toast.id} toast={toast} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
