import { useState } from 'react';
import { ListCard } from '@/components/ui/Card';
import { Drawer } from '@/components/ui/Drawer';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroll } from '@/components/ui/Scroll';
import { LANGUAGES } from '@/lib/i18n';
import { usePreferences, useWords } from '@/store/preferences';

interface ChoicesProps<Value extends string> {
  title: string;
  values: Value[];
  labels: Record<Value, string>;
  chosen: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

function Choices<Value extends string>({ title, values, labels, chosen, onChoose, onClose }: ChoicesProps<Value>) {
  return (
    <Drawer title={title} onClose={onClose}>
      <Scroll style={{ gap: 0 }}>
        {values.map((value) => (
          <MenuRow
            key={value}
            title={labels[value]}
            selected={value === chosen}
            onPress={() => {
              onChoose(value);
              onClose();
            }}
          />
        ))}
      </Scroll>
    </Drawer>
  );
}

/** Language, theme and text size. */
export function DeviceSettings() {
  const words = useWords().account;
  const { language, scheme, textSize } = usePreferences();
  const [open, setOpen] = useState<'language' | 'theme' | 'textSize'>();
  const close = () => setOpen(undefined);
  return (
    <>
      <ListCard>
        <MenuRow
          icon="language-outline"
          title={words.language}
          detail={words.languages[language]}
          onPress={() => setOpen('language')}
        />
        <MenuRow
          icon="contrast-outline"
          title={words.theme}
          detail={words.themes[scheme]}
          onPress={() => setOpen('theme')}
        />
        <MenuRow
          icon="text"
          title={words.textSize}
          detail={words.textSizes[textSize]}
          onPress={() => setOpen('textSize')}
        />
      </ListCard>
      {open === 'language' && (
        <Choices
          title={words.language}
          values={['system', ...LANGUAGES]}
          labels={words.languages}
          chosen={language}
          onChoose={(value) => usePreferences.setState({ language: value })}
          onClose={close}
        />
      )}
      {open === 'theme' && (
        <Choices
          title={words.theme}
          values={['system', 'light', 'dark']}
          labels={words.themes}
          chosen={scheme}
          onChoose={(value) => usePreferences.setState({ scheme: value })}
          onClose={close}
        />
      )}
      {open === 'textSize' && (
        <Choices
          title={words.textSize}
          values={['usual', 'large', 'larger', 'largest']}
          labels={words.textSizes}
          chosen={textSize}
          onChoose={(value) => usePreferences.setState({ textSize: value })}
          onClose={close}
        />
      )}
    </>
  );
}
