import { SimpleGrid, Stack } from '@mantine/core';
import { Page } from '../widgets/Page.jsx';
import { AdminsCard } from './AdminsCard.jsx';
import { DetailsCard } from './DetailsCard.jsx';
import { SpaceCard } from './DiskSpace.jsx';

const CompanyPage = () => (
  <Page title="Company">
    <SimpleGrid cols={{ base: 1, md: 2 }} style={{ alignItems: 'start' }}>
      <DetailsCard />
      <Stack>
        <AdminsCard />
        <SpaceCard />
      </Stack>
    </SimpleGrid>
  </Page>
);

export default CompanyPage;
