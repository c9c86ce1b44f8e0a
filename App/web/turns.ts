import { listen } from './listen';

const RADIAN = Math.PI / 180;
/** How much of gravity must pull along the screen. A phone that lies flatter keeps its last turn. */
const LEAST_PULL = 0.5;

/** The turn that is left after the page's own, which a rotation lock prevents. */
export const onTurn = (listener: (degrees: number) => void) =>
  listen(['deviceorientation'], ({ beta, gamma }) => {
    if (beta === null || gamma === null) return;
    const right = Math.cos(beta * RADIAN) * Math.sin(gamma * RADIAN);
    const down = Math.sin(beta * RADIAN);
    if (Math.hypot(right, down) < LEAST_PULL) return;
    const tilt = Math.round(Math.atan2(right, down) / RADIAN / 90) * 90;
    listener(((810 - tilt - screen.orientation.angle) % 360) - 90);
  });
