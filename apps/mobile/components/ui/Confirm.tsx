import { type ReactNode } from 'react';
import { useWords } from '@/store/preferences';
import { useAction } from '@/store/action';
import { Button } from './Button';
import { Notice } from './Notice';
import { Scroll } from './Scroll';
import { Text } from './Text';

interface Props {
  detail: string;
  action: string;
  onConfirm: () => Promise<unknown> | void;
  onCancel: () => void;
  disabled?: boolean;
  children?: ReactNode;
}

/** The body of a drawer that asks before something is lost. */
export function Confirm({ detail, action, onConfirm, onCancel, disabled, children }: Props) {
  const t = useWords();
  const { run, busy, problem } = useAction(onConfirm);
  return (
    <Scroll>
      <Text tone="secondary">{detail}</Text>
      {children}
      {problem && <Notice kind="error" text={problem} />}
      <Button kind="danger" label={action} onPress={run} busy={busy} disabled={disabled} />
      <Button kind="secondary" label={t.common.cancel} onPress={onCancel} />
    </Scroll>
  );
}
