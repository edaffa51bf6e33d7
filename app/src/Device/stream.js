// React Native's fetch cannot stream, so the live stream is one long XHR.
export const openStream = ({ url, headers, signal, onText }) =>
  new Promise((resolve, reject) => {
    if (signal.aborted) {
      reject(new Error('The stream was closed'));
      return;
    }
    const request = new XMLHttpRequest();
    const abort = () => request.abort();
    const isStream = () =>
      request.status === 200 &&
      /^text\/event-stream/.test(request.getResponseHeader('content-type'));

    let passedOn = 0;
    const passOnNewText = () => {
      const text = isStream() ? request.responseText.slice(passedOn) : '';
      if (text) {
        passedOn += text.length;
        onText(text);
      }
    };

    request.open('GET', url);
    Object.entries(headers).forEach(header =>
      request.setRequestHeader(...header),
    );
    // React Native streams only if this is set before send().
    request.onprogress = passOnNewText;
    request.onload = () => {
      passOnNewText();
      const text = isStream() ? undefined : request.responseText;
      resolve({ status: request.status, text });
    };
    // Follows `load` too, when the promise has already settled.
    request.onloadend = () => {
      signal.removeEventListener('abort', abort);
      reject(new Error('The stream was cut off'));
    };
    signal.addEventListener('abort', abort);
    request.send();
  });
