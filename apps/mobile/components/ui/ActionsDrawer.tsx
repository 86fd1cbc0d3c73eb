import { type ReactNode, useState } from 'react';
import { useWords } from '@/store/preferences';
import { Confirm } from './Confirm';
import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { Scroll } from './Scroll';
import { Drawer } from './Drawer';

/** `heading` stands in for the row's title, and `tall` is for a form that holds a list. */
type Step = { form: ReactNode; heading?: string; tall?: boolean };

/** Either closes the drawer and does something, or puts a form in it. */
export type Action = { icon: IconName; title: string; danger?: boolean } & ({ onPress: () => void } | Step);

interface Props {
  title: string;
  onClose: () => void;
  actions: (Action | false)[];
  /** The last row, which asks first. With `toBin`, the question offers that before deleting. */
  deletion?: { title: string; detail: string; run: () => Promise<void>; toBin?: () => Promise<void> };
  /** The title of the row whose form it opens with. */
  startAt?: string;
}

/** What can be done with a record. */
export function ActionsDrawer({ title, onClose, actions, deletion, startAt }: Props) {
  const t = useWords();
  const [chosen, setChosen] = useState(startAt);
  const deleting: Action | undefined = deletion && {
    icon: 'trash-outline',
    title: t.common.delete,
    danger: true,
    heading: deletion.title,
    form: (
      <Confirm
        safer={deletion.toBin && { detail: t.bin.moveDetail, action: t.bin.move, onConfirm: deletion.toBin }}
        detail={deletion.detail}
        action={t.common.delete}
        onConfirm={deletion.run}
        onCancel={onClose}
      />
    ),
  };
  const rows = [...actions, deleting].filter((action) => !!action);
  const step = rows.filter((action) => 'form' in action).find((action) => action.title === chosen);
  const choose = (action: Action) => {
    if ('form' in action) return setChosen(action.title);
    onClose();
    action.onPress();
  };
  return (
    <Drawer title={step?.heading ?? step?.title ?? title} tall={step?.tall} menu={!step} onClose={onClose}>
      {step?.form ?? (
        <Scroll style={{ gap: 0 }}>
          {rows.map((row) => (
            <MenuRow
              key={row.title}
              icon={row.icon}
              title={row.title}
              danger={row.danger}
              onPress={() => choose(row)}
            />
          ))}
        </Scroll>
      )}
    </Drawer>
  );
}
