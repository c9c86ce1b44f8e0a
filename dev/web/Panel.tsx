import './panel.css';

import { type ReactNode, useEffect, useRef, useState } from 'react';

import { listen } from '../../App/web/listen';

/** A tab at the window's edge. Each stand-in puts a fieldset of its controls inside. */
export default function Panel({ children }: { children: ReactNode }) {
  const panel = useRef<HTMLElement>(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    // An open sheet would otherwise pull the focus back out of the panel.
    const keepFocus = (event: FocusEvent) => {
      if (panel.current?.matches(':focus-within')) event.stopPropagation();
    };
    return listen(['focus'], keepFocus, { capture: true });
  }, []);

  return (
    <aside ref={panel} className="stand-ins">
      <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Stand-ins
      </button>
      {isOpen && <div>{children}</div>}
    </aside>
  );
}
