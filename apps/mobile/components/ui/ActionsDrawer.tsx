import { type ReactNode, useState } from 'react';
import { useWords } from '@/store/preferences';
import { Confirm } from './Confirm';
import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { Scroll } from './Scroll';
import { Drawer } from './Drawer';

/** Either closes the drawer and does something, or puts a form in it. */
type Action = { icon: IconName; title: string } & ({ onPress: () => void } | { form: ReactNode });

interface Props {
  title: string;
  onClose: () => void;
  actions: Action[];
  /** The last row, which asks first. */
  deletion: { title: string; detail: string; run: () => Promise<void> };
}

/** What can be done with a record. */
export function ActionsDrawer({ title, onClose, actions, deletion }: Props) {
  const t = useWords();
  const [step, setStep] = useState<{ title: string; form: ReactNode }>();
  const choose = (action: Action) => {
    if ('form' in action) return setStep(action);
    onClose();
    action.onPress();
  };
  const askFirst = () =>
    setStep({
      title: deletion.title,
      form: <Confirm detail={deletion.detail} action={t.common.delete} onConfirm={deletion.run} onCancel={onClose} />,
    });
  return (
    <Drawer title={step?.title ?? title} onClose={onClose}>
      {step?.form ?? (
        <Scroll style={{ gap: 0 }}>
          {actions.map((action) => (
            <MenuRow key={action.title} icon={action.icon} title={action.title} onPress={() => choose(action)} />
          ))}
          <MenuRow danger icon="trash-outline" title={t.common.delete} onPress={askFirst} />
        </Scroll>
      )}
    </Drawer>
  );
}
