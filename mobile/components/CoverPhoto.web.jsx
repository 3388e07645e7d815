import { absoluteUrl } from '#mobile/platform/server-address';

const style = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const hide = ({ target }) => (target.style.visibility = 'hidden');

// A browser needs no image library for this. The key keeps a recycled row from showing its last photo.
export function CoverPhoto({ url }) {
  return (
    <img
      key={url}
      src={absoluteUrl(url)}
      alt=""
      loading="lazy"
      decoding="async"
      draggable={false}
      onError={hide}
      style={style}
    />
  );
}
