import type { Scene } from './StandInPreview';

const width = 1200;
const height = 900;

/** A part with this number on its label. The bench changes colour, so that shots can be told apart. */
export const labelledPart =
  (number: string): Scene =>
  (zoom, taken) => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
    function block(color: string, across: number, down: number) {
      pen.fillStyle = color;
      pen.beginPath();
      pen.roundRect(-across / 2, -down / 2, across, down, 24);
      pen.fill();
    }

    pen.fillStyle = `hsl(${210 + taken * 70} 30% 78%)`;
    pen.fillRect(0, 0, width, height);
    pen.translate(width / 2, height / 2);
    pen.scale(zoom, zoom);
    block('#8b919b', 900, 140);
    block('#a9aeb6', 740, 500);
    block('white', 560, 280);
    pen.fillStyle = 'black';
    pen.textAlign = 'center';
    pen.font = '36px sans-serif';
    pen.fillText('CONTROL UNIT', 0, -70);
    pen.fillText('MADE IN JAPAN', 0, 96);
    pen.font = 'bold 64px sans-serif';
    pen.fillText(number, 0, 22, 520);
    return { uri: canvas.toDataURL('image/jpeg'), width, height };
  };
