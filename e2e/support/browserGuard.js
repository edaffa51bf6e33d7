const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

const isOutside = url =>
  /^https?:$/.test(url.protocol) && !LOOPBACK.includes(url.hostname);

// Keeps browser contexts on this machine, and notes what goes wrong in them.
// `caughtLinks` gets each outside link that a page tried to open; `faults` gets
// uncaught errors, policy violations and any other outside request.
export const createBrowserGuard = () => {
  const caughtLinks = [];
  const faults = [];

  const watch = async context => {
    await context.route(isOutside, route => {
      const request = route.request();
      if (request.isNavigationRequest()) {
        caughtLinks.push(request.url());
      } else {
        faults.push(`Request to another host: ${request.url()}`);
      }
      return route.abort('aborted');
    });
    context.on('weberror', error => faults.push(error.error().stack));
    await context.exposeFunction('reportViolation', text => faults.push(text));
    await context.addInitScript(() =>
      document.addEventListener('securitypolicyviolation', event =>
        window.reportViolation(
          `CSP ${event.violatedDirective}: ${event.blockedURI} in ${event.sourceFile}`,
        ),
      ),
    );
    return context;
  };

  return { caughtLinks, faults, watch };
};
