import { CircleDot, Moon, TriangleAlert, Users } from 'lucide-react';
import { isOnline, isOnLongShift } from '../agents/agentState.js';

// A disabled agent stays on the board for as long as they hold tasks.
export const isOnBoard = agent => agent.active || agent.activeTasks > 0;

// The board's tiles, by their name in the URL.
export const VIEWS = [
  { id: '', label: 'Everyone', icon: Users, tone: 'primary', has: () => true },
  {
    id: 'online',
    label: 'Online',
    icon: CircleDot,
    tone: 'success',
    has: isOnline,
  },
  {
    id: 'offline',
    label: 'Offline',
    icon: Moon,
    tone: 'neutral',
    has: agent => !isOnline(agent),
  },
  {
    id: 'check',
    label: 'To check',
    icon: TriangleAlert,
    tone: 'warning',
    has: (agent, now) =>
      agent.waiting > 0 || !agent.active || isOnLongShift(agent, now),
    hasTasks: true,
  },
];
