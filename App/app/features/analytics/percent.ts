export const percentText = (percent: number | null) =>
  percent === null ? '–' : `${percent}%`.replace('-', '−');

export const signedPercentText = (percent: number | null) =>
  `${percent !== null && percent > 0 ? '+' : ''}${percentText(percent)}`;
