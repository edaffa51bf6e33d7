import { lazy, useState } from 'react';

const loaders = [];

// A page whose code has arrived renders at once. `lazy` alone would first show
// the spinner, which React then holds for 300 ms.
const lazyPage = importPage => {
  let Loaded;
  const load = async () => {
    const module = await importPage();
    Loaded = module.default;
    return module;
  };
  loaders.push(load);
  const Lazy = lazy(load);
  return props => {
    const [Page] = useState(() => Loaded ?? Lazy);
    return <Page {...props} />;
  };
};

export const preloadPages = () =>
  Promise.allSettled(loaders.map(load => load()));

export const SignInPage = lazyPage(() => import('../account/SignInPage.jsx'));
export const SetupPage = lazyPage(() => import('../account/SetupPage.jsx'));
const NewTaskPage = lazyPage(() => import('../tasks/form/NewTaskPage.jsx'));

export const PAGES = {
  '/': lazyPage(() => import('../board/BoardPage.jsx')),
  '/tasks': lazyPage(() => import('../tasks/list/TasksPage.jsx')),
  '/tasks/new': NewTaskPage,
  '/tasks/import': lazyPage(() => import('../imports/ImportPage.jsx')),
  '/tasks/:id': lazyPage(() => import('../tasks/detail/TaskPage.jsx')),
  '/tasks/:id/edit': lazyPage(() => import('../tasks/form/EditTaskPage.jsx')),
  '/tasks/:id/duplicate': NewTaskPage,
  '/tasks/:id/proof': lazyPage(() => import('../reports/ProofPage.jsx')),
  '/report': lazyPage(() => import('../reports/ReportPage.jsx')),
  '/agents': lazyPage(() => import('../agents/AgentsPage.jsx')),
  '/agents/:id': lazyPage(() => import('../agents/AgentPage.jsx')),
  '/company': lazyPage(() => import('../company/CompanyPage.jsx')),
  '/password': lazyPage(() => import('../account/PasswordPage.jsx')),
};
