import { useDidUpdate } from '@mantine/hooks';
import { Suspense, useEffect, useRef } from 'react';
import { Route, Switch, useLocation } from 'wouter';
import { DialogQueue } from '../widgets/DialogQueue.jsx';
import { DiskWarning } from '../company/DiskSpace.jsx';
import { Loading, NotFound } from '../widgets/Loaded.jsx';
import { PAGES, preloadPages } from './pages.jsx';
import { TopBar } from './TopBar.jsx';

export const Shell = ({ admin }) => {
  const [path] = useLocation();
  const main = useRef();

  useEffect(() => {
    preloadPages();
  }, []);

  // Keyboard and screen-reader users carry on from the top of the new page.
  useDidUpdate(() => {
    window.scrollTo(0, 0);
    if (!main.current.contains(document.activeElement)) {
      main.current.focus({ preventScroll: true });
    }
  }, [path]);

  return (
    <DialogQueue>
      <a className="skip-link" href="#page">
        Skip to the page
      </a>
      <TopBar admin={admin} />
      <main id="page" className="page" ref={main} tabIndex={-1}>
        <DiskWarning />
        <Suspense key={path} fallback={<Loading />}>
          <Switch>
            {Object.entries(PAGES).map(([pattern, page]) => (
              <Route key={pattern} path={pattern} component={page} />
            ))}
            <Route component={NotFound} />
          </Switch>
        </Suspense>
      </main>
    </DialogQueue>
  );
};
