import type { ReactNode } from 'react';
import { Drawer } from './Drawer';
import { MenuRow } from './MenuRow';
import { Scroll } from './Scroll';
import { Text } from './Text';

interface Props<Value> {
  title: string;
  detail?: string;
  options: { value: Value; title: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Above the options. */
  children?: ReactNode;
}

export function ChoiceDrawer<Value>({ title, detail, options, value, onChange, onClose, children }: Props<Value>) {
  const choose = (chosen: Value) => {
    onClose();
    if (chosen !== value) onChange(chosen);
  };
  return (
    <Drawer title={title} onClose={onClose}>
      <Scroll style={{ gap: 0 }}>
        {detail ? <Text tone="secondary">{detail}</Text> : null}
        {children}
        {options.map(({ value: option, ...words }) => (
          <MenuRow key={String(option)} {...words} selected={option === value} onPress={() => choose(option)} />
        ))}
      </Scroll>
    </Drawer>
  );
}
