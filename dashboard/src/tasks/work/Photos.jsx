import './photos.css';
import { ImageOff } from 'lucide-react';
import { useState } from 'react';
import { captionsOf, PhotoViewer } from './PhotoViewer.jsx';

const Thumbnail = ({ photo, name }) => {
  const [hasFailed, setHasFailed] = useState(false);
  return hasFailed ? (
    <span role="img" aria-label={`${name}, not loaded`}>
      <ImageOff />
    </span>
  ) : (
    <img
      src={photo.storageUrl}
      alt={name}
      loading="lazy"
      decoding="async"
      onError={() => setHasFailed(true)}
    />
  );
};

export const Photos = ({ photos, kind, isSmall }) => {
  const [openId, setOpenId] = useState(null);
  const openIndex = photos.findIndex(({ id }) => id === openId);
  return (
    photos.length > 0 && (
      <div className="photos" style={{ '--size': isSmall ? '48px' : '136px' }}>
        {photos.map((photo, index) => (
          <button
            key={photo.id}
            type="button"
            className="thumbnail"
            onClick={() => setOpenId(photo.id)}
          >
            <Thumbnail photo={photo} name={`${kind} ${index + 1}`} />
            {!isSmall &&
              captionsOf(photo).map(caption => (
                <div key={caption} className="note clamped">
                  {caption}
                </div>
              ))}
          </button>
        ))}
        {openIndex >= 0 && (
          <PhotoViewer
            photos={photos}
            kind={kind}
            index={openIndex}
            onShow={photo => setOpenId(photo.id)}
            onClose={() => setOpenId(null)}
          />
        )}
      </div>
    )
  );
};
