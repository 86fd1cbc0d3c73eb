import { useState } from 'react';
import { useRoom, useTheme } from '@/components/ui/theme';
import { noteHeight } from './use-note-height';

/** From these widths, at the usual text size, the chart has a column beside the writing, and then the months do. */
const FROM = { chart: 720, months: 1080 };
/** What the dates, the topic and the labels take of the writing's height. */
const ABOVE_TEXTS = 296;

/** The widths of the editor's columns, 0 for one that has no room, and the heights of its two texts. */
export function useEditorLayout() {
  const room = useRoom();
  const { scale } = useTheme();
  const [viewport, setViewport] = useState(Infinity);
  const share = (part: number, least: number, most: number) =>
    Math.round(Math.min(Math.max(room * part, least * scale), most * scale));
  const months = room >= FROM.months * scale ? share(0.28, 330, 460) : 0;
  const chart = months ? share(0.31, 380, 500) : room >= FROM.chart * scale ? share(0.46, 380, 500) : 0;
  const spare = chart && viewport < Infinity ? viewport - ABOVE_TEXTS * scale : 0;
  return {
    chart,
    months,
    writing: room - chart - months,
    noteHeight: noteHeight(viewport, chart ? Math.max(120, spare * 0.28) : 240),
    textHeight: noteHeight(viewport, Math.max(240, spare * 0.72)),
    setViewport,
  };
}

export type EditorLayout = ReturnType<typeof useEditorLayout>;
