import { Anchor, Group } from '@mantine/core';
import { ExternalLink } from 'lucide-react';
import {
  destinationOf,
  NAVIGATION_APPS,
  navigationLinks,
} from '../../../contract/navigationLinks.js';

// The links that the agent's Navigate opens for this {address, lat, lng}.
export const NavigationLinks = ({ place }) => (
  <Group gap="0 16px" role="group" aria-label="The agent’s links">
    {Object.entries(NAVIGATION_APPS).map(([appId, { name }]) => (
      <Anchor
        key={appId}
        href={navigationLinks({ appId, destination: destinationOf(place) })[0]}
        target="_blank"
        rel="noreferrer"
        size="sm"
        fw={600}
      >
        <Group component="span" gap={6} py={8}>
          Check in {name}
          <ExternalLink size={14} />
        </Group>
      </Anchor>
    ))}
  </Group>
);
