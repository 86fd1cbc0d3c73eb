import { type ReactNode, useImperativeHandle, useRef } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { View } from 'react-native';
import { useRevealer } from '@/components/ui/Scroll';

/** Scrolls a field into view when the form finds it at fault. Focusing would not, if the field has the focus already. */
export function AtFault({ register, children }: { register: RefCallBack; children: ReactNode }) {
  const view = useRef<View>(null);
  const { show } = useRevealer();
  useImperativeHandle(register, () => ({ focus: () => show(view.current) }), [show]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
