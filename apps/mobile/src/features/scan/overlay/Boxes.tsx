import { lazy, Suspense, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../../../services/useServices';
import type { BoxesProps } from './BoxesProps';
import { SvgBoxes } from './SvgBoxes';

const SkiaBoxes = lazy(async () => ({ default: (await import('./SkiaBoxes')).SkiaBoxes }));

/** Draws with Skia, and with SVG while Skia loads or where it cannot run. */
export function Boxes(props: BoxesProps) {
  const { loadSkia } = useServices();
  const [isSkiaReady, setIsSkiaReady] = useState(false);
  useEffect(() => {
    void loadSkia().then(setIsSkiaReady);
  }, [loadSkia]);

  const svgBoxes = <SvgBoxes {...props} />;
  if (!isSkiaReady) return svgBoxes;
  return (
    <ErrorBoundary fallback={svgBoxes}>
      <Suspense fallback={svgBoxes}>
        <SkiaBoxes {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
