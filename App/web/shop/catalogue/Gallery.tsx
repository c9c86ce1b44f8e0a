import { useRef, useState } from 'react';

import type { PublicPhoto } from '@unbolt/data/storefront/shopRoutes';

import { words } from '../locales';
import Cover from './Cover';

export default function Gallery({ photos }: { photos: PublicPhoto[] }) {
  const slides = useRef<HTMLDivElement>(null);
  const [shown, setShown] = useState(0);
  const show = (index: number) =>
    slides.current?.scrollTo({ left: index * slides.current.clientWidth });

  return (
    <div className="gallery">
      <div
        ref={slides}
        className="slides"
        onScroll={({ currentTarget: { scrollLeft, clientWidth } }) =>
          setShown(Math.round(scrollLeft / clientWidth))
        }
      >
        {photos.map((photo, index) => (
          <a
            key={photo.display}
            href={photo.display}
            target="_blank"
            tabIndex={index === shown ? 0 : -1}
          >
            <Cover photo={photo} width="740px" label={words.photo(index + 1)} />
          </a>
        ))}
      </div>
      {photos.length > 1 && (
        <div className="strip">
          {photos.map((photo, index) => (
            <button
              key={photo.display}
              aria-label={words.photo(index + 1)}
              aria-current={index === shown}
              onClick={() => show(index)}
            >
              <Cover photo={photo} width="64px" />
            </button>
          ))}
        </div>
      )}
    </div>
  );
}
