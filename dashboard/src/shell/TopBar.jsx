import { Button, Group, Menu, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import {
  Building2,
  ChartNoAxesColumn,
  ChevronDown,
  ClipboardList,
  KeyRound,
  LayoutDashboard,
  LogOut,
  MapPinCheckInside,
  Radio,
  Users,
  WifiOff,
} from 'lucide-react';
import { Link, useLocation } from 'wouter';
import { MESSAGES } from '../../../contract/messages.js';
import { signOut } from '../api/account.js';
import { useLiveUpdates } from '../live/useLiveUpdates.js';
import { Notice } from '../widgets/Notice.jsx';

const SECTIONS = [
  { href: '/', label: 'Live board', icon: LayoutDashboard },
  { href: '/tasks', label: 'Tasks', icon: ClipboardList },
  { href: '/agents', label: 'Agents', icon: Users },
  { href: '/report', label: 'Report', icon: ChartNoAxesColumn },
];
const LIVE_LABELS = {
  connecting: 'Connecting',
  live: 'Live',
  dropped: 'Not live',
};

const Sections = () => {
  const [path] = useLocation();
  const current = `/${path.split('/')[1]}`;
  return (
    <nav aria-label="Sections">
      {SECTIONS.map(({ href, label, icon: Icon }) => (
        <Link
          key={href}
          href={href}
          className="nav-link"
          aria-current={href === current ? 'page' : undefined}
        >
          <Icon size={18} />
          {label}
        </Link>
      ))}
    </nav>
  );
};

const AccountMenu = ({ admin, onSignOut }) => (
  <Menu position="bottom-end" withInitialFocusPlaceholder={false}>
    <Menu.Target>
      <Button
        variant="header"
        px="xs"
        aria-label={`Account: ${admin.companyName}`}
        rightSection={<ChevronDown size={16} />}
      >
        <Text span inherit truncate maw="min(18vw + 24px, 280px)" lh={1.5}>
          {admin.companyName}
        </Text>
      </Button>
    </Menu.Target>
    <Menu.Dropdown>
      <Menu.Label c="dimmed">{admin.email}</Menu.Label>
      <Menu.Item
        component={Link}
        href="/company"
        leftSection={<Building2 size={16} />}
      >
        Company
      </Menu.Item>
      <Menu.Item
        component={Link}
        href="/password"
        leftSection={<KeyRound size={16} />}
      >
        Change password
      </Menu.Item>
      <Menu.Item leftSection={<LogOut size={16} />} onClick={onSignOut}>
        Sign out
      </Menu.Item>
    </Menu.Dropdown>
  </Menu>
);

export const TopBar = ({ admin }) => {
  const live = useLiveUpdates();
  const signingOut = useMutation({ mutationFn: signOut });
  const LiveIcon = live === 'live' ? Radio : WifiOff;
  return (
    <header className="top-bar">
      <div className="header">
        <Group gap={8} fw={700} fz="lg">
          <MapPinCheckInside size={24} />
          Fleet Field
        </Group>
        <Sections />
        <Group gap={8}>
          <Group
            gap={6}
            fz="sm"
            data-live={live}
            role="status"
            aria-label="Live updates"
          >
            <LiveIcon size={16} />
            {LIVE_LABELS[live]}
          </Group>
          <AccountMenu admin={admin} onSignOut={() => signingOut.mutate()} />
        </Group>
      </div>
      {live === 'dropped' && (
        <Notice tone="warning">
          <b>{MESSAGES.noConnection}.</b> What you see may be out of date.
          Reconnecting…
        </Notice>
      )}
      {signingOut.error && (
        <Notice tone="danger">
          <b>You are still signed in.</b> {signingOut.error.message}
        </Notice>
      )}
    </header>
  );
};
