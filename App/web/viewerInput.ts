import type { ViewerInput } from '@app/device/Pictures';

import { listen } from './listen';

const steps: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };
const zooms: Record<string, number> = { '+': 1.5, '=': 1.5, '-': 1 / 1.5 };
const WHEEL_TO_DOUBLE = 300;

export const onViewerInput = ({ onStep, onZoom, onPoint }: ViewerInput) =>
  listen(
    ['keydown', 'wheel', 'mousemove'],
    event => {
      if (event instanceof KeyboardEvent) {
        if (event.ctrlKey || event.metaKey || event.altKey) return;
        const { [event.key]: step } = steps;
        const { [event.key]: zoom } = zooms;
        if (step) onStep(step);
        if (zoom) onZoom(zoom);
        return;
      }
      onPoint({
        x: event.clientX / innerWidth,
        y: event.clientY / innerHeight,
      });
      if (event instanceof WheelEvent) {
        event.preventDefault();
        onZoom(2 ** (-event.deltaY / WHEEL_TO_DOUBLE));
      }
    },
    { passive: false },
  );
