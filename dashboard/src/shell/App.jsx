import { Suspense } from 'react';
import { useLocationProperty } from 'wouter/use-browser-location';
import { useAdmin } from '../api/account.js';
import { Loaded, Loading } from '../widgets/Loaded.jsx';
import { SetupPage, SignInPage } from './pages.jsx';
import { Shell } from './Shell.jsx';

const readSetupToken = () =>
  new URLSearchParams(location.hash.slice(1)).get('setup');

export const App = () => {
  const token = useLocationProperty(readSetupToken);
  const entry = token ? <SetupPage token={token} /> : <SignInPage />;
  return (
    <Suspense fallback={<Loading />}>
      <Loaded query={useAdmin()}>
        {admin => (admin ? <Shell key={admin.id} admin={admin} /> : entry)}
      </Loaded>
    </Suspense>
  );
};
