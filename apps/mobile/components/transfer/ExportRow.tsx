import { useState } from 'react';
import { Drawer } from '@/components/ui/Drawer';
import { MenuRow } from '@/components/ui/MenuRow';
import { useWords } from '@/store/preferences';
import { WhenLoaded } from './WhenLoaded';

/** The drawer stays open after an export: iOS freezes if it closes while its share sheet is still leaving. */
export function ExportRow() {
  const t = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow icon="share-outline" title={t.transfer.exportRow} onPress={() => setOpen(true)} />
      {open && (
        <Drawer title={t.transfer.exportRow} onClose={() => setOpen(false)}>
          <WhenLoaded>{({ ExportForm }) => <ExportForm />}</WhenLoaded>
        </Drawer>
      )}
    </>
  );
}
