import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { printPdf, sharePdf } from '@/lib/platform/export-pdf';
import type { Sheet } from '@/lib/platform/paper';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';
import { SendFailure } from './SendFailure';

export function SendPdf({ sheet }: { sheet: Sheet }) {
  const t = useWords();
  const [lastUsed, setLastUsed] = useState<'share' | 'print'>('share');
  const send = useAction((how: typeof lastUsed) => {
    setLastUsed(how);
    return how === 'share' ? sharePdf(sheet) : printPdf(sheet);
  });
  return (
    <>
      {send.error && <SendFailure format="pdf" onRetry={() => send.run(lastUsed)} />}
      <Row>
        <Button
          fill
          kind="secondary"
          icon="print-outline"
          label={t.sheet.print}
          busy={send.busy && lastUsed === 'print'}
          onPress={() => send.run('print')}
        />
        <Button
          fill
          icon="share-outline"
          label={t.sheet.share}
          busy={send.busy && lastUsed === 'share'}
          onPress={() => send.run('share')}
        />
      </Row>
    </>
  );
}
