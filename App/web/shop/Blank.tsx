import type { ReactNode } from 'react';

import Icon from './Icon';

interface Props {
  icon: string;
  title: string;
  hint?: string;
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export default function Blank({ icon, title, hint, children }: Props) {
  return (
    <div className="blank">
      <Icon path={icon} />
      <h2>{title}</h2>
      {hint && <p className="quiet">{hint}</p>}
      {children}
    </div>
  );
}
