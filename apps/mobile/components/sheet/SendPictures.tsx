import { Fragment, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { Row } from '@/components/ui/Flex';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { shareFile } from '@/lib/platform/export-file';
import { sharePictures, sharesSeveral } from '@/lib/platform/export-pictures';
import { space } from '@/lib/tokens';
import { type Drawn, painterHtml } from '@/sheet/documents';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';
import { Painter, type PainterProps } from './Painter';
import { SendFailure } from './SendFailure';

const PATIENCE_MS = 20_000;
const PATIENCE_PER_PAGE_MS = 1000;

/** All the pictures in one share. One at a time is there for a panel or a messenger that takes no more. */
export function SendPictures({ drawn }: { drawn: Drawn }) {
  const t = useWords();
  const count = drawn.pages.length;
  const [listing, setListing] = useState(false);
  const [last, setLast] = useState<number>();
  const [painting, setPainting] = useState<PainterProps>();

  async function paint(pages: Drawn['pages']) {
    const answer = await new Promise<string>((resolve) => {
      const timer = setTimeout(() => resolve(''), PATIENCE_MS + pages.length * PATIENCE_PER_PAGE_MS);
      const onAnswer = (answer: string) => {
        clearTimeout(timer);
        resolve(answer);
      };
      setPainting({ html: painterHtml({ ...drawn, pages }), onAnswer });
    });
    setPainting(undefined);
    const pngs = answer.split(' ');
    if (pngs.includes('')) throw new Error('A picture was not painted');
    return pngs.map((png) => Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0)));
  }

  /** Numbered so that they sort in order. */
  const nameOf = (index: number) =>
    count > 1 ? `${drawn.fileName}_${String(index + 1).padStart(String(count).length, '0')}` : drawn.fileName;
  const sendAll = useAction(async () => {
    const pngs = await paint(drawn.pages);
    await sharePictures(pngs.map((bytes, index) => ({ bytes, name: nameOf(index) })));
  });
  const send = useAction(async (index: number) => {
    setLast(index);
    const [bytes] = await paint(drawn.pages.slice(index, index + 1));
    await shareFile(bytes!, nameOf(index), 'png');
  });
  const failure = send.error && (
    <SendFailure format="picture" onRetry={() => send.run(Math.min(last ?? 0, count - 1))} />
  );

  return (
    <>
      {sendAll.error ? <SendFailure format="picture" onRetry={() => sendAll.run()} /> : !listing && failure}
      {count > 1 && sharesSeveral() ? (
        <Row>
          <Button fill kind="secondary" label={t.sheet.singly} onPress={() => sendAll.busy || setListing(true)} />
          <Button
            fill
            icon="share-outline"
            label={t.sheet.shareAll(count)}
            busy={sendAll.busy}
            onPress={() => send.busy || sendAll.run()}
          />
        </Row>
      ) : (
        <Button
          icon="share-outline"
          label={t.sheet.sharePicture}
          busy={send.busy && !listing}
          onPress={() => (count > 1 ? setListing(true) : send.run(0))}
        />
      )}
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
