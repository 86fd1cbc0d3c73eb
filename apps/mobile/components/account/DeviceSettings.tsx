import { useState } from 'react';
import { ListCard } from '@/components/ui/Card';
import { ChoiceDrawer } from '@/components/ui/ChoiceDrawer';
import type { IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { LANGUAGES } from '@/lib/i18n';
import { usePreferences, useWords } from '@/store/preferences';

interface Props<Value extends string> {
  icon: IconName;
  title: string;
  values: Value[];
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

function Setting<Value extends string>({ icon, values, labels, ...choice }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const options = values.map((value) => ({ value, title: labels[value] }));
  return (
    <>
      <MenuRow icon={icon} title={choice.title} detail={labels[choice.value]} onPress={() => setOpen(true)} />
      {open && <ChoiceDrawer {...choice} options={options} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Language, theme and text size. */
export function DeviceSettings() {
  const words = useWords().account;
  const { language, scheme, textSize } = usePreferences();
  return (
    <ListCard>
      <Setting
        icon="language-outline"
        title={words.language}
        values={['system', ...LANGUAGES]}
        labels={words.languages}
        value={language}
        onChange={(value) => usePreferences.setState({ language: value })}
      />
      <Setting
        icon="contrast-outline"
        title={words.theme}
        values={['system', 'light', 'dark']}
        labels={words.themes}
        value={scheme}
        onChange={(value) => usePreferences.setState({ scheme: value })}
      />
      <Setting
        icon="text"
        title={words.textSize}
        values={['usual', 'large', 'larger', 'largest']}
        labels={words.textSizes}
        value={textSize}
        onChange={(value) => usePreferences.setState({ textSize: value })}
      />
    </ListCard>
  );
}
