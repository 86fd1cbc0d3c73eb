import { useImport } from '@/store/transfer/import';
import { ImportPreview } from './ImportPreview';
import { ImportStart } from './ImportStart';

export function ImportScreen() {
  const work = useImport();
  return work.picked ? (
    <ImportPreview key={work.picks} work={work} picked={work.picked} />
  ) : (
    <ImportStart work={work} />
  );
}
