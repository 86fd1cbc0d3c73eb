import { type ReactNode, useState } from 'react';
import { useWords } from '@/store/preferences';
import { Confirm } from './Confirm';
import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { Scroll } from './Scroll';
import { Drawer } from './Drawer';

/** `tall` is for a form that holds a list. */
type Step = { form: ReactNode; tall?: boolean };

/** Either closes the drawer and does something, or puts a form in it. */
type Action = { icon: IconName; title: string } & ({ onPress: () => void } | Step);

interface Props {
  title: string;
  onClose: () => void;
  actions: (Action | false)[];
  /** The last row, which asks first. With `toBin`, the question offers that before deleting. */
  deletion?: { title: string; detail: string; run: () => Promise<void>; toBin?: () => Promise<void> };
}

/** What can be done with a record. */
export function ActionsDrawer({ title, onClose, actions, deletion }: Props) {
  const t = useWords();
  const [step, setStep] = useState<Step & { title: string }>();
  const choose = (action: Action) => {
    if ('form' in action) return setStep(action);
    onClose();
    action.onPress();
  };
  const askFirst = ({ title, detail, run, toBin }: NonNullable<Props['deletion']>) =>
    setStep({
      title,
      form: (
        <Confirm
          safer={toBin && { detail: t.bin.moveDetail, action: t.bin.move, onConfirm: toBin }}
          detail={detail}
          action={t.common.delete}
          onConfirm={run}
          onCancel={onClose}
        />
      ),
    });
  return (
    <Drawer title={step?.title ?? title} tall={step?.tall} onClose={onClose}>
      {step?.form ?? (
        <Scroll style={{ gap: 0 }}>
          {actions.map(
            (action) =>
              action && (
                <MenuRow key={action.title} icon={action.icon} title={action.title} onPress={() => choose(action)} />
              ),
          )}
          {deletion && (
            <MenuRow danger icon="trash-outline" title={t.common.delete} onPress={() => askFirst(deletion)} />
          )}
        </Scroll>
      )}
    </Drawer>
  );
}
