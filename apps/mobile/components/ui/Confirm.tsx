import { type ReactNode, useState } from 'react';
import { useWords } from '@/store/preferences';
import { useAction } from '@/store/data/action';
import { Button } from './Button';
import { Notice } from './Notice';
import { Scroll } from './Scroll';
import { Text } from './Text';

interface Choice {
  detail: string;
  action: string;
  onConfirm: () => Promise<unknown> | void;
}

interface Props extends Choice {
  onCancel: () => void;
  disabled?: boolean;
  /** Nothing is lost by it, so its button is not red. */
  harmless?: boolean;
  /** A way that can be taken back, which is offered first. */
  safer?: Choice;
  children?: ReactNode;
}

/** The body of a drawer that asks before something is lost or changed. */
export function Confirm({ detail, action, onConfirm, onCancel, disabled, harmless, safer, children }: Props) {
  const t = useWords();
  const [pressed, setPressed] = useState<string>();
  const { run, busy, problem } = useAction((label: string, confirm: Choice['onConfirm']) => {
    setPressed(label);
    return confirm();
  });
  const button = (label: string, confirm: Choice['onConfirm'], kind: 'primary' | 'danger') => (
    <Button
      {...{ label, kind }}
      onPress={() => run(label, confirm)}
      busy={busy && pressed === label}
      disabled={disabled || busy}
    />
  );
  return (
    <Scroll>
      {safer && (
        <>
          <Text tone="secondary">{safer.detail}</Text>
          {button(safer.action, safer.onConfirm, 'primary')}
        </>
      )}
      <Text tone="secondary">{detail}</Text>
      {children}
      {problem && <Notice kind="error" text={problem} />}
      {button(action, onConfirm, harmless ? 'primary' : 'danger')}
      <Button kind="secondary" label={t.common.cancel} disabled={busy} onPress={onCancel} />
    </Scroll>
  );
}
