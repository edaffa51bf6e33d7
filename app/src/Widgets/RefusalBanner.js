import { useEffect, useState } from 'react';
import { Banner } from './Banner.js';
import { formatWait } from './wording.js';

const Wait = ({ seconds }) => {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), seconds * 1000);
    return () => clearTimeout(timer);
  }, [seconds]);
  return isOver ? (
    <Banner title="You can try again now" />
  ) : (
    <Banner
      tone="danger"
      icon="hourglass"
      title="Too many tries"
      text={`Wait ${formatWait(seconds)}, then try again.`}
    />
  );
};

// Why a form's request failed, or nothing if `failure` is null.
export const RefusalBanner = ({ failure }) => {
  if (failure?.retryAfterSeconds) {
    return <Wait seconds={failure.retryAfterSeconds} />;
  }
  if (failure?.kind === 'unreachable') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={failure.message}
        text="Check your signal. Public Wi-Fi may need you to accept its terms first."
      />
    );
  }
  return failure && <Banner tone="danger" title={failure.message} />;
};
