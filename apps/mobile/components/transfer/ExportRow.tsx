import { useState } from 'react';
import { Drawer } from '@/components/ui/Drawer';
import { MenuRow } from '@/components/ui/MenuRow';
import { useWords } from '@/store/preferences';
import { WhenLoaded } from './WhenLoaded';

export function ExportRow() {
  const t = useWords();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <MenuRow icon="share-outline" title={t.transfer.exportRow} onPress={() => setOpen(true)} />
      {open && (
        <Drawer title={t.transfer.exportRow} onClose={close}>
          <WhenLoaded>{({ ExportForm }) => <ExportForm onShared={close} />}</WhenLoaded>
        </Drawer>
      )}
    </>
  );
}
