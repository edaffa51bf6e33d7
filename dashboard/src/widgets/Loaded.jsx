import { Button, Center, Loader } from '@mantine/core';
import { CircleAlert, SearchX } from 'lucide-react';
import { Link } from 'wouter';
import { Empty } from './Empty.jsx';

export const Loading = () => (
  <Center p={48} role="status" aria-label="Loading">
    <Loader />
  </Center>
);

export const NotFound = () => (
  <Empty
    icon={SearchX}
    title="Nothing at this address"
    action={
      <Button component={Link} href="/" variant="light">
        Go to the live board
      </Button>
    }
  >
    The link may be mistyped, or belong to another company.
  </Empty>
);

// Shows a query's data, or why there is none. The header says if it is stale.
export const Loaded = ({ query, children }) => {
  const { data, error } = query;
  if (data !== undefined) {
    return children(data);
  }
  if (!error) {
    return <Loading />;
  }
  if (error.code === 'not_found' || error.fields?.id) {
    return <NotFound />;
  }
  return (
    <div role="alert">
      <Empty
        icon={CircleAlert}
        tone="danger"
        title="This could not be loaded"
        action={
          <Button variant="light" onClick={() => query.refetch()}>
            Try again
          </Button>
        }
      >
        {Object.values(error.fields ?? {})[0] ?? error.message}
      </Empty>
    </div>
  );
};
