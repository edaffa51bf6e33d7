import './signInCard.css';
import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy, Printer } from 'lucide-react';
import { createPortal } from 'react-dom';
import { useAdmin } from '../api/account.js';
import { Notice } from '../widgets/Notice.jsx';
import { useAskBeforeUnload } from './useAskBeforeUnload.js';

// A card to copy or print. `lines` are [{ label, value, className }], and
// children are notices for the admin, which are not on the card.
export const SignInCard = ({
  name,
  lines,
  steps = [],
  aside,
  onDone,
  children,
}) => {
  const clipboard = useClipboard();
  const heading = `Fleet Field sign-in for ${useAdmin().data?.companyName}`;
  const asText = [
    heading,
    name,
    ...lines.map(({ label, value }) => `${label}: ${value}`),
    ...steps,
  ].join('\n');
  useAskBeforeUnload(true);

  const card = (
    <section className="credential-card" aria-label="Sign-in card">
      <Box flex="1 1 240px" miw={0} className="typed">
        <div className="note">{heading}</div>
        <Text fz={20} fw={700}>
          {name}
        </Text>
        <dl>
          {lines.map(({ label, value, className }) => (
            <div key={label}>
              <dt className="note">{label}</dt>
              <dd className={className}>{value}</dd>
            </div>
          ))}
        </dl>
      </Box>
      {aside}
      {steps.length > 0 && (
        <div className="steps">
          {steps.map(step => (
            <div key={step}>{step}</div>
          ))}
        </div>
      )}
    </section>
  );

  return (
    <Stack>
      <Notice tone="primary">
        The password is shown only now. Copy or print the card before you close
        it.
      </Notice>
      {children}
      {card}
      {createPortal(<div className="print-only">{card}</div>, document.body)}
      {clipboard.error && (
        <Notice tone="danger">
          The browser would not copy. Select the text and copy it by hand.
        </Notice>
      )}
      <Group gap={8}>
        <Button
          variant="default"
          leftSection={
            clipboard.copied ? <Check size={18} /> : <Copy size={18} />
          }
          onClick={() => clipboard.copy(asText)}
          autoFocus
          data-autofocus
        >
          {clipboard.copied ? 'Copied' : 'Copy'}
        </Button>
        <Button
          variant="default"
          leftSection={<Printer size={18} />}
          onClick={() => window.print()}
        >
          Print
        </Button>
        <Button ml="auto" onClick={onDone}>
          Done
        </Button>
      </Group>
    </Stack>
  );
};
