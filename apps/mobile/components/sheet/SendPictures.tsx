import { Fragment, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { shareFile } from '@/lib/platform/export-file';
import { space } from '@/lib/tokens';
import { type Drawn, painterHtml } from '@/sheet/documents';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';
import { Painter, type PainterProps } from './Painter';
import { SendFailure } from './SendFailure';

const PATIENCE_MS = 20_000;

/** A phone's share panel takes one file at a time, so several pictures are offered as a list. */
export function SendPictures({ drawn }: { drawn: Drawn }) {
  const t = useWords();
  const count = drawn.pages.length;
  const [listing, setListing] = useState(false);
  const [last, setLast] = useState<number>();
  const [painting, setPainting] = useState<PainterProps>();

  const send = useAction(async (index: number) => {
    setLast(index);
    const png = await new Promise<string>((resolve) => {
      const timer = setTimeout(() => resolve(''), PATIENCE_MS);
      const onAnswer = (answer: string) => {
        clearTimeout(timer);
        resolve(answer);
      };
      setPainting({ html: painterHtml(drawn, index), onAnswer });
    });
    setPainting(undefined);
    if (!png) throw new Error('The picture was not painted');
    const bytes = Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0));
    await shareFile(bytes, count > 1 ? `${drawn.fileName}_${index + 1}` : drawn.fileName, 'png');
  });
  const failure = send.error && (
    <SendFailure format="picture" onRetry={() => send.run(Math.min(last ?? 0, count - 1))} />
  );

  return (
    <>
      {!listing && failure}
      <Button
        icon="share-outline"
        label={t.sheet.sharePicture}
        busy={send.busy && !listing}
        onPress={() => (count > 1 ? setListing(true) : send.run(0))}
      />
      {painting && <Painter {...painting} />}
      {listing && (
        <Drawer title={t.sheet.sharePicture} onClose={() => setListing(false)}>
          <Scroll style={{ gap: 0 }}>
            <Text tone="secondary" style={{ paddingBottom: space.sm }}>
              {t.sheet.oneByOne}
            </Text>
            {drawn.pages.map((_, index) =>
              failure && index === last ? (
                <Fragment key={index}>{failure}</Fragment>
              ) : (
                <MenuRow
                  key={index}
                  icon="image-outline"
                  title={t.sheet.nthPicture(index + 1, count)}
                  detail={index === last ? t.sheet.lastOpened : undefined}
                  trailing={send.busy && index === last ? <ActivityIndicator aria-hidden /> : undefined}
                  onPress={() => send.run(index)}
                />
              ),
            )}
          </Scroll>
        </Drawer>
      )}
    </>
  );
}
