import type { SeekBarProps } from '@app/device/Sound';
import { TARGET } from '@app/theme';

export default function SeekBar({ color, onSeek, ...bar }: SeekBarProps) {
  return (
    <input
      type="range"
      aria-label={bar.label}
      aria-valuetext={bar.valueText}
      max={Math.round(bar.durationS)}
      value={Math.floor(bar.positionS)}
      disabled={bar.durationS === 0}
      onChange={event => onSeek(event.target.valueAsNumber)}
      style={{
        accentColor: color,
        height: TARGET,
        margin: 0,
        cursor: 'pointer',
      }}
    />
  );
}
