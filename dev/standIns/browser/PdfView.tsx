import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import type {PdfViewProps} from '../../../app/Models/Device';
import {drawPdf} from './drawPdf';

export function PdfView({uri, ...events}: PdfViewProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const onLoad = useEffectEvent(events.onLoad);
  const onPageShown = useEffectEvent(events.onPageShown);
  const onError = useEffectEvent(events.onError);

  useEffect(() => {
    const root = scroller.current;
    let current = true;
    let pages: Element[] = [];
    let furthest = 0;

    const observer = new IntersectionObserver(
      entries => {
        for (const {isIntersecting, target} of entries) {
          const page = pages.indexOf(target) + 1;
          if (!isIntersecting || page <= furthest) continue;
          furthest = page;
          onPageShown(page);
        }
      },
      {root},
    );

    drawPdf(uri).then(
      canvases => {
        if (!current) return;
        pages = canvases;
        root?.replaceChildren(...pages);
        onLoad(pages.length);
        pages.forEach(page => observer.observe(page));
      },
      () => current && onError(),
    );

    return () => {
      current = false;
      observer.disconnect();
      root?.replaceChildren();
    };
  }, [uri]);

  return (
    <div
      ref={scroller}
      data-testid="pdf-pages"
      tabIndex={0}
      style={{flex: '1 1 0', minHeight: 0, overflowY: 'auto'}}
    />
  );
}
